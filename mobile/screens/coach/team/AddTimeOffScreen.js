import {applySubstituteOverrides} from '@otterlane/domain/coachAvailability';
import {timeOffSchema} from '@otterlane/domain/schemas/assignment';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '../../../components/form/FormScreen';
import {QueryState} from '../../../components/layout/QueryState';
import {CoachRow} from '../../../components/team/CoachRow';
import {SubstitutePlan} from '../../../components/team/SubstitutePlan';
import {SubstitutePlanSummary} from '../../../components/team/SubstitutePlanSummary';
import {TimeOffDateFields} from '../../../components/team/TimeOffDateFields';
import {createTimeOff, getTimeOffPreviewQuery} from '../../../src/api/assignment';
import {getCoachesQuery} from '../../../src/api/team';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useSave} from '../../../src/hooks/useSave';
import {useSchemaForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {displayToast} from '../../../src/stores/toastStore';

function listAssignments(sessions) {
  return sessions
    .filter(session => session.substituteId !== null)
    .map(({id, version, substituteId}) => ({
      sessionId: id,
      version,
      coachMembershipId: substituteId,
    }));
}

/** Takes a `membershipId`, and a `startDate` and `endDate` that default to today. */
export function AddTimeOffScreen({navigation, route}) {
  const {t} = useTranslation('team');
  const {business, today} = useWorkspace();
  const {membershipId, startDate = today, endDate = today} = route.params;
  const coach = useApiQuery(getCoachesQuery(business.id)).data?.items.find(
    ({id}) => id === membershipId,
  );
  const form = useSchemaForm(timeOffSchema, {membershipId, startDate, endDate, overrides: {}});
  const {field: overridesField} = useController({control: form.control, name: 'overrides'});
  const timeOff = timeOffSchema.safeParse(useWatch({control: form.control})).data;
  const previewQuery = useApiQuery(getTimeOffPreviewQuery(business.id, timeOff));
  const sessions = applySubstituteOverrides(
    previewQuery.data?.sessions ?? [],
    overridesField.value,
  );
  const assignments = listAssignments(sessions);
  const save = useSave({
    form,
    request: (input, options) => createTimeOff(business.id, input, options),
    onSuccess: (response, input) => {
      displayToast({message: t('cover.done', {count: input.assignments.length})});
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      // Saving before the proposals arrive would leave every session uncovered.
      save={{...save, isPending: save.isPending || previewQuery.isLoading}}
      onSubmit={input => save.submit({...input, assignments})}
      submitLabel={t('cover.submit', {count: assignments.length})}
      footer={
        sessions.length > 0 && (
          <SubstitutePlanSummary sessions={sessions} coaches={previewQuery.data.coaches} />
        )
      }
    >
      {coach && <CoachRow coach={coach} />}
      <TimeOffDateFields />
      {timeOff && (
        <QueryState query={previewQuery}>
          {({coaches}) => (
            <SubstitutePlan
              timeOff={timeOff}
              sessions={sessions}
              coaches={coaches}
              overrides={overridesField.value}
              onChange={overridesField.onChange}
            />
          )}
        </QueryState>
      )}
    </FormScreen>
  );
}
