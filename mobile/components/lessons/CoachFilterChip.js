import {useTranslation} from 'react-i18next';

import {getCoachesQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {ChoiceChip} from '../ChoiceChips';
import {CoachWorkloadSheet} from '../team/CoachWorkloadSheet';

/**
 * A null `coachMembershipId` means all coaches. The list shows each coach's sessions in
 * `dateRange`, by default today.
 */
export function CoachFilterChip({coachMembershipId, dateRange, onChange}) {
  const {t} = useTranslation('lessons');
  const {business, today} = useWorkspace();
  const coaches = useApiQuery(getCoachesQuery(business.id)).data?.items ?? [];
  const coachName =
    coaches.find(coach => coach.id === coachMembershipId)?.name ?? t('fields.coach');

  async function chooseCoach() {
    const selectedId = await openSheet(CoachWorkloadSheet, {
      title: t('calendar.filterTitle'),
      dateRange: dateRange ?? {from: today, to: today},
      selectedId: coachMembershipId,
      nullOption: {title: t('calendar.allCoaches'), icon: 'account-group-outline'},
    });
    if (selectedId !== undefined) {
      onChange(selectedId);
    }
  }

  return (
    <ChoiceChip
      role="button"
      label={coachMembershipId === null ? t('calendar.allCoaches') : coachName}
      trailingIcon="chevron-down"
      isSelected={coachMembershipId !== null}
      onPress={chooseCoach}
    />
  );
}
