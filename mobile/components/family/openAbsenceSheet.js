import {formatInstant} from '@otterlane/domain/dateFormats';
import {reportAbsenceSchema} from '@otterlane/domain/schemas/students';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {reportAbsence, withdrawAbsence} from '../../src/api/family';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {SubmitButton} from '../form/SubmitButton';
import {TextField} from '../form/TextField';
import {SheetBody} from '../sheets/SheetBody';

function describeBooking({studentName, startsAt, timezone}) {
  return `${studentName} · ${formatInstant(startsAt, timezone)}`;
}

function ReportAbsenceSheet({booking, onClose}) {
  const {t} = useTranslation('parent');
  const form = useSchemaForm(reportAbsenceSchema, {startsAt: booking.startsAt, note: ''});
  const save = useSave({
    form,
    request: (input, options) => reportAbsence(booking, input, options),
    successMessage: t('absence.sent', {name: booking.coachName}),
    onSuccess: onClose,
  });
  return (
    <FormProvider {...form}>
      <SheetBody
        title={t('absence.reportTitle')}
        message={describeBooking(booking)}
        footer={<SubmitButton label={t('absence.submit')} save={save} />}
        onClose={onClose}
      >
        <TextField
          name="note"
          icon="message-text-outline"
          label={t('absence.note')}
          placeholder={t('optional')}
          suggestions={t('absence.suggestions', {returnObjects: true})}
        />
        <Callout message={t('absence.creditHint')} />
      </SheetBody>
    </FormProvider>
  );
}

function WithdrawAbsenceSheet({booking, onClose}) {
  const {t} = useTranslation('parent');
  const save = useSave({
    request: withdrawAbsence,
    successMessage: t('absence.sent', {name: booking.coachName}),
    onSuccess: onClose,
  });
  return (
    <SheetBody
      title={t('absence.withdrawTitle')}
      message={describeBooking(booking)}
      onClose={onClose}
    >
      <Button
        label={t('absence.submit')}
        isLoading={save.isPending}
        requiresNetwork
        onPress={() => save.submit(booking)}
      />
    </SheetBody>
  );
}

/** Offers to report an absence from `booking`, or to withdraw the one that it has. */
export function openAbsenceSheet(booking) {
  return openSheet(booking.isAbsenceReported ? WithdrawAbsenceSheet : ReportAbsenceSheet, {
    booking,
  });
}
