import {formatInstant} from '@otterlane/domain/dateFormats';
import {cancelSessionSchema} from '@otterlane/domain/schemas/scheduling';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {cancelSession} from '../../src/api/sessions';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useShareText} from '../../src/hooks/useShareText';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {composeCancelledLessonMessage} from '../../src/i18n/parentMessages';
import {hasMarks} from '../../src/sessionState';
import {Callout} from '../Callout';
import {SubmitButton} from '../form/SubmitButton';
import {SheetBody} from '../sheets/SheetBody';
import {CancelReasonField} from './CancelReasonField';
import {ScopeField} from './LessonFields';

export function CancelLessonSheet({session, onClose}) {
  const {t} = useTranslation('lessons');
  const {business} = useWorkspace();
  const {offerSharing} = useShareText();
  const time = formatInstant(session.startsAt, business.timezone);
  const isMarked = hasMarks(session);
  const form = useSchemaForm(cancelSessionSchema, {
    version: session.version,
    reason: '',
    scope: 'THIS_ONLY',
  });
  const scope = useWatch({control: form.control, name: 'scope'});
  const endsSeries = scope === 'THIS_AND_FOLLOWING';
  const discardMarks = isMarked || endsSeries;
  const save = useSave({
    form,
    request: (input, options) => cancelSession(session.id, {...input, discardMarks}, options),
    onSuccess: (cancelledSession, input) => {
      const text = composeCancelledLessonMessage(business, cancelledSession, input.scope);
      offerSharing(t('cancel.done'), text);
      onClose();
    },
  });
  return (
    <FormProvider {...form}>
      <SheetBody
        title={t('cancel.title')}
        message={t('cancel.message', {time})}
        footer={<SubmitButton label={t(`cancel.submit.${scope}`)} tone="error" save={save} />}
        onClose={onClose}
      >
        {isMarked && (
          <Callout tone="warning" icon="alert-outline" message={t('cancel.markedWarning')} />
        )}
        <CancelReasonField />
        {session.seriesId && <ScopeField hint={endsSeries && t('cancel.endsSeries')} />}
      </SheetBody>
    </FormProvider>
  );
}
