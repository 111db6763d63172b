import {listTimezones} from '@otterlane/domain/dates';
import {listUniqueValues} from '@otterlane/domain/collections';
import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {openSheet} from '../../src/stores/sheetStore';
import {createStylesHook, FONTS, useAppTheme} from '../../src/theme';
import {Button} from '../Button';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {FieldBox} from '../form/FieldBox';
import {SheetBody} from '../sheets/SheetBody';

/** `Kuala Lumpur (Asia)` */
function formatTimezone(timezone) {
  const [region, ...places] = timezone.replaceAll('_', ' ').split('/');
  return places.length > 0 ? `${places.at(-1)} (${region})` : region;
}

function TimezoneSheet({initialTimezone, onClose}) {
  const {t} = useTranslation('business');
  const styles = useStyles();
  const {colors} = useAppTheme();
  const [timezone, setTimezone] = useState(initialTimezone);
  const timezones = listUniqueValues([initialTimezone, ...listTimezones()]).sort();
  return (
    <SheetBody
      title={t('timezone')}
      message={t('timezoneHint')}
      footer={<Button label={t('done')} onPress={() => onClose(timezone)} />}
      onClose={onClose}
    >
      <FieldBox>
        <Picker
          aria-label={t('timezone')}
          selectedValue={timezone}
          onValueChange={value => setTimezone(value)}
          dropdownIconColor={colors.secondaryText}
          style={[styles.picker, styles.item]}
          itemStyle={styles.item}
        >
          {timezones.map(name => (
            <Picker.Item key={name} value={name} label={formatTimezone(name)} />
          ))}
        </Picker>
      </FieldBox>
    </SheetBody>
  );
}

export function RegionFields() {
  const {t} = useTranslation('business');
  const {field} = useController({name: 'timezone'});

  async function chooseTimezone() {
    field.onChange((await openSheet(TimezoneSheet, {initialTimezone: field.value})) ?? field.value);
  }

  return (
    <DetailGroup>
      <DetailItem
        icon="earth"
        label={t('timezone')}
        title={formatTimezone(field.value)}
        onPress={chooseTimezone}
      />
      <DetailItem icon="currency-usd" label={t('currency')} title={t('currencyName')} />
    </DetailGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    marginRight: 14,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
  item: {color: colors.text, fontFamily: FONTS.medium, fontSize: 16},
}));
