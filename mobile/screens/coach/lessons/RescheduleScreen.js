import {formatInstant} from '@otterlane/domain/dateFormats';
import {getLocalDate, getLocalTime} from '@otterlane/domain/dates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {ClosureCallout} from '../../../components/cancellations/ClosureCallout';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {DateField, TimeField} from '../../../components/form/DateTimeFields';
import {FieldPair} from '../../../components/form/FieldPair';
import {FormScreen} from '../../../components/form/FormScreen';
import {QueryState} from '../../../components/layout/QueryState';
import {CoachField} from '../../../components/lessons/CoachField';
import {ConflictCallout, ConflictSummary} from '../../../components/lessons/ConflictCallout';
import {DurationField, LocationField, ScopeField} from '../../../components/lessons/LessonFields';
import {
  getReschedulePreviewQuery,
  getSessionQuery,
  rescheduleSession,
} from '../../../src/api/sessions';
import {createRescheduleSchema} from '../../../src/forms/scheduleForms';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useEditForm, useValidInput} from '../../../src/hooks/useSchemaForm';
import {useShareText} from '../../../src/hooks/useShareText';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {describeError} from '../../../src/i18n/describeError';
import {joinStudentNames} from '../../../src/i18n/describeSession';
import {composeMovedLessonMessage} from '../../../src/i18n/parentMessages';

function RescheduleForm({session, navigation}) {
  const {t} = useTranslation('lessons');
  const {business} = useWorkspace();
  const {offerSharing} = useShareText();
  const {timezone, hasTeam} = business;
  const {id, version, startsAt, durationMin, location, coachMembershipId, students} = session;
  const schema = useMemo(
    () => createRescheduleSchema(timezone, coachMembershipId),
    [timezone, coachMembershipId],
  );
  const form = useEditForm(schema, {
    version,
    scope: 'THIS_ONLY',
    startDate: getLocalDate(startsAt, timezone),
    startTime: getLocalTime(startsAt, timezone),
    durationMin,
    location,
    coachMembershipId,
  });
  const getPreviewQuery = input => getReschedulePreviewQuery(id, input);
  const validInput = useValidInput(form, schema);
  const {data: preview, error: previewError} = useApiQuery(getPreviewQuery(validInput));
  const newStartsAt = validInput?.startsAt ?? startsAt;
  const isMovedToPast = newStartsAt !== startsAt && newStartsAt < new Date().toISOString();
  const save = useSave({
    form,
    request: (input, options) => rescheduleSession(id, input, options),
    onSuccess: (movedSession, {scope}) => {
      const text = composeMovedLessonMessage(business, movedSession, startsAt, scope);
      offerSharing(t('reschedule.done'), text);
      navigation.goBack();
    },
  });
  // Saving an unchanged form would tell parents of a move that did not happen.
  const submitForm = form.formState.isDirty ? save.submit : navigation.goBack;

  return (
    <FormScreen
      form={form}
      save={save}
      onSubmit={submitForm}
      submitLabel={t('reschedule.submit')}
      footer={<ConflictSummary conflicts={preview?.conflicts} />}
    >
      <DetailGroup>
        <DetailItem
          icon="swim"
          label={t('reschedule.current')}
          title={formatInstant(startsAt, timezone)}
          detail={joinStudentNames(students)}
        />
      </DetailGroup>
      <FieldPair>
        <DateField name="startDate" label={t('reschedule.date')} />
        <TimeField name="startTime" label={t('reschedule.time')} />
      </FieldPair>
      {session.seriesId && (
        <ScopeField hint={t('reschedule.count', {count: preview?.sessions.length ?? 1})} />
      )}
      {previewError?.status === 400 && (
        <Callout tone="error" icon="alert-circle-outline" message={describeError(previewError)} />
      )}
      {isMovedToPast && (
        <Callout tone="warning" icon="alert-outline" message={t('reschedule.pastWarning')} />
      )}
      <ClosureCallout sessions={preview?.sessions} />
      <ConflictCallout conflicts={preview?.conflicts} />
      {hasTeam && (
        <CoachField session={session} schema={schema} getPreviewQuery={getPreviewQuery} />
      )}
      <LocationField />
      <DurationField />
    </FormScreen>
  );
}

export function RescheduleScreen({navigation, route}) {
  const sessionQuery = useApiQuery(getSessionQuery(route.params.sessionId));
  return (
    <QueryState query={sessionQuery}>
      {session => <RescheduleForm session={session} navigation={navigation} />}
    </QueryState>
  );
}
