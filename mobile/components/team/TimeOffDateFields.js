import {formatDay} from '@otterlane/domain/dateFormats';
import {addDays} from '@otterlane/domain/dates';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {ChoiceChips} from '../ChoiceChips';
import {DateField} from '../form/DateTimeFields';
import {Column} from '../layout/Flex';

function listPresets(today) {
  return [
    {name: 'today', startDate: today, endDate: today},
    {name: 'tomorrow', startDate: addDays(today, 1), endDate: addDays(today, 1)},
    {name: 'week', startDate: today, endDate: addDays(today, 6)},
  ];
}

export function TimeOffDateFields() {
  const {t} = useTranslation('team');
  const {today} = useWorkspace();
  const form = useFormContext();
  const [startDate, endDate] = useWatch({name: ['startDate', 'endDate']});
  const presets = listPresets(today);

  function setEndDate(date) {
    form.setValue('endDate', date, {shouldDirty: true, shouldValidate: true});
  }

  function applyPreset(preset) {
    form.setValue('startDate', preset.startDate, {shouldDirty: true});
    setEndDate(preset.endDate);
  }

  return (
    <Column gap={6}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <DateField
            name="startDate"
            label={t('timeOff.startDate')}
            minimumDate={today}
            formatValue={formatDay}
            onChange={date => setEndDate(startDate === endDate || date > endDate ? date : endDate)}
          />
        </View>
        <View style={styles.field}>
          <DateField
            name="endDate"
            label={t('timeOff.endDate')}
            minimumDate={startDate}
            formatValue={formatDay}
            onChange={setEndDate}
          />
        </View>
      </View>
      <ChoiceChips
        options={presets.map(preset => ({
          value: preset,
          label: t(`timeOff.presets.${preset.name}`),
        }))}
        value={presets.find(preset => preset.startDate === startDate && preset.endDate === endDate)}
        onChange={applyPreset}
        isScrolling
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  field: {flexGrow: 1, flexBasis: 150},
});
