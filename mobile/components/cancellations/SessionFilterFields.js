import {useEffect} from 'react';
import {useController, useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {ChoiceChip} from '../ChoiceChips';
import {DateField, TimeField} from '../form/DateTimeFields';
import {FieldFrame} from '../form/FieldFrame';
import {FieldPair} from '../form/FieldPair';
import {SegmentedField} from '../form/SegmentedField';
import {Column, Row} from '../layout/Flex';
import {CoachFilterChip} from '../lessons/CoachFilterChip';
import {StartDateField} from './StartDateField';
import {useLocationChoice} from './useLocationChoice';

const PERIODS = ['REST_OF_TODAY', 'TOMORROW', 'CUSTOM'];

function CustomPeriodFields() {
  const {t} = useTranslation('cancellations');
  const {trigger, clearErrors} = useFormContext();
  const {errors} = useFormState();
  const {startDate, startTime, endDate, endTime} = useWatch();

  // `endsAt` is derived from these four fields, so the form does not revalidate it by itself.
  useEffect(() => {
    trigger('endsAt');
    return () => clearErrors('endsAt');
  }, [trigger, clearErrors, startDate, startTime, endDate, endTime]);

  return (
    <>
      <FieldPair>
        <StartDateField label={t('bulk.startDate')} />
        <TimeField name="startTime" label={t('bulk.startTime')} />
      </FieldPair>
      <FieldFrame error={errors.endsAt}>
        <FieldPair>
          <DateField name="endDate" label={t('bulk.endDate')} minimumDate={startDate} />
          <TimeField name="endTime" label={t('bulk.endTime')} />
        </FieldPair>
      </FieldFrame>
    </>
  );
}

/** The period, location and coach of a bulk cancellation. */
export function SessionFilterFields() {
  const {t} = useTranslation('cancellations');
  const {hasTeam} = useWorkspace().business;
  const period = useWatch({name: 'period'});
  const {field: coachField} = useController({name: 'coachMembershipId'});
  const {location, locationLabel, chooseLocation} = useLocationChoice();
  const periodOptions = PERIODS.map(value => ({value, label: t(`bulk.period.${value}`)}));
  return (
    <Column gap={12}>
      <SegmentedField name="period" options={periodOptions} />
      {period === 'CUSTOM' && <CustomPeriodFields />}
      <Row isWrapping>
        <ChoiceChip
          role="button"
          label={locationLabel}
          trailingIcon="chevron-down"
          isSelected={location !== null}
          onPress={chooseLocation}
        />
        {hasTeam && (
          <CoachFilterChip coachMembershipId={coachField.value} onChange={coachField.onChange} />
        )}
      </Row>
    </Column>
  );
}
