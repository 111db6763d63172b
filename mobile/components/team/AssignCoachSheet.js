import {formatInstant} from '@otterlane/domain/dateFormats';
import {assignCoachSchema} from '@otterlane/domain/schemas/assignment';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {assignCoach, getSessionAvailabilityQuery} from '../../src/api/assignment';
import {getSessionQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useEditForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {displayToast} from '../../src/stores/toastStore';
import {SubmitButton} from '../form/SubmitButton';
import {ScopeField} from '../lessons/LessonFields';
import {SheetBody} from '../sheets/SheetBody';
import {CoachPicker} from './CoachPicker';

function getAssignmentType(session, coachMembershipId, scope) {
  const isCurrentCoach = coachMembershipId === session.coachMembershipId;
  if (scope === 'THIS_AND_FOLLOWING') {
    return isCurrentCoach && !session.regularCoachMembershipId ? 'NONE' : 'SERIES';
  }
  if (isCurrentCoach) {
    return 'NONE';
  }
  return coachMembershipId === session.regularCoachMembershipId ? 'REGULAR' : 'SUBSTITUTE';
}

/** For openSheet. Changes the coach of a session without moving it. `initialCoachId` is optional. */
export function AssignCoachSheet({initialSession, initialCoachId, onClose}) {
  const {t} = useTranslation('team');
  // After a version conflict, the sheet shows and submits the refreshed session.
  const session = useApiQuery(getSessionQuery(initialSession.id)).data ?? initialSession;
  const time = formatInstant(session.startsAt, useWorkspace().business.timezone);
  const form = useEditForm(assignCoachSchema, {
    version: session.version,
    coachMembershipId: initialCoachId ?? session.coachMembershipId,
    scope: 'THIS_ONLY',
  });
  const [selectedId, scope] = useWatch({
    control: form.control,
    name: ['coachMembershipId', 'scope'],
  });
  const assignmentType = getAssignmentType(session, selectedId, scope);
  const save = useSave({
    request: (input, options) => assignCoach(session.id, input, options),
    onSuccess: ({coachName: name, conflicts}) => {
      displayToast(
        conflicts.length > 0
          ? {message: t('assign.doneWithConflict', {name}), tone: 'warning'}
          : {message: t('assign.done', {name})},
      );
      onClose();
    },
  });

  return (
    <FormProvider {...form}>
      <SheetBody
        title={t('assign.title')}
        message={`${time} · ${session.location}`}
        footer={
          assignmentType !== 'NONE' && (
            <SubmitButton label={t(`assign.submit.${assignmentType}`)} save={save} />
          )
        }
        hasOwnList
        onClose={onClose}
      >
        {session.seriesId && <ScopeField />}
        <CoachPicker
          queryDefinition={getSessionAvailabilityQuery(session.id, scope)}
          selectedId={selectedId}
          currentId={session.coachMembershipId}
          pinnedId={initialCoachId}
          hasMultipleSessions={scope === 'THIS_AND_FOLLOWING'}
          onSelect={id => form.setValue('coachMembershipId', id, {shouldDirty: true})}
        />
      </SheetBody>
    </FormProvider>
  );
}
