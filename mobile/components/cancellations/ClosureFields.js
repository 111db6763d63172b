import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DateField} from '../form/DateTimeFields';
import {FieldFrame} from '../form/FieldFrame';
import {SelectBox} from '../form/SelectBox';
import {TextField} from '../form/TextField';
import {StartDateField} from './StartDateField';
import {useLocationChoice} from './useLocationChoice';

export function ClosureFields() {
  const {t} = useTranslation('cancellations');
  const startDate = useWatch({name: 'startDate'});
  const {locationLabel, chooseLocation} = useLocationChoice();
  return (
    <>
      <TextField
        name="name"
        label={t('closure.name')}
        placeholder={t('closure.namePlaceholder')}
        icon="calendar-remove-outline"
        suggestions={t('closure.quickNames', {returnObjects: true})}
      />
      <StartDateField label={t('closure.startDate')} />
      <DateField name="endDate" label={t('closure.endDate')} minimumDate={startDate} />
      <FieldFrame label={t('lessons:fields.location')}>
        <SelectBox
          label={t('lessons:fields.location')}
          icon="map-marker-outline"
          text={locationLabel}
          onPress={chooseLocation}
        />
      </FieldFrame>
    </>
  );
}
