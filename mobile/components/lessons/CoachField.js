import {formatInstant} from '@otterlane/domain/dateFormats';
import {createInstant} from '@otterlane/domain/dates';
import {coachAvailabilitySchema} from '@otterlane/domain/schemas/assignment';
import {useMutation} from '@tanstack/react-query';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {getPlanAvailabilityQuery} from '../../src/api/assignment';
import {getCoachesQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {FieldFrame} from '../form/FieldFrame';
import {SelectBox} from '../form/SelectBox';
import {CoachPickerSheet} from '../team/CoachPicker';

/**
 * Picks a coach by their availability for the sessions of `getPreviewQuery(input)`, where `input` is
 * the output of the form's `schema`. Without a preview, it uses the form's start. `session` is the
 * stored session that the form moves.
 */
export function CoachField({session, schema, getPreviewQuery}) {
  const {t} = useTranslation('lessons');
  const {business} = useWorkspace();
  const form = useFormContext();
  const {field, fieldState} = useController({name: 'coachMembershipId'});
  const coaches = useApiQuery(getCoachesQuery(business.id)).data?.items ?? [];
  const label = t('fields.coach');

  // The preview on screen lags behind the form, so the picker requests its own.
  const previewRequest = useMutation({
    mutationFn: async () => {
      const input = schema.safeParse(form.getValues()).data;
      return input && getPreviewQuery(input).queryFn();
    },
  });

  function parseAvailabilityInput(plannedSessions) {
    const {startDate, startTime, durationMin, location, studentIds} = form.getValues();
    const firstSession = {
      id: session?.id,
      startsAt: createInstant(startDate, startTime, business.timezone),
    };
    const sessions = plannedSessions?.length > 0 ? plannedSessions : [firstSession];
    return coachAvailabilitySchema.safeParse({
      sessions: sessions.map(plannedSession => ({...plannedSession, durationMin})),
      location,
      studentIds: studentIds ?? session.studentIds,
    }).data;
  }

  async function chooseCoach(preview) {
    const input = parseAvailabilityInput(preview?.sessions);
    if (!input) {
      form.trigger(undefined, {shouldFocus: true});
      return;
    }
    const coachMembershipId = await openSheet(CoachPickerSheet, {
      title: t('team:picker.title'),
      message: t('team:picker.message', {
        count: input.sessions.length,
        time: formatInstant(input.sessions[0].startsAt, business.timezone),
      }),
      queryDefinition: getPlanAvailabilityQuery(business.id, input),
      selectedId: field.value,
      hasMultipleSessions: input.sessions.length > 1,
    });
    if (coachMembershipId) {
      field.onChange(coachMembershipId);
    }
  }

  const spinner = <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />;
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <SelectBox
        label={label}
        icon="whistle-outline"
        text={coaches.find(coach => coach.id === field.value)?.name}
        placeholder={t('choose')}
        hasError={fieldState.invalid}
        trailing={previewRequest.isPending ? spinner : undefined}
        onPress={() => previewRequest.mutate(undefined, {onSettled: chooseCoach})}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({spinner: {marginRight: 10}});
