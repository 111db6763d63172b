import {useTranslation} from 'react-i18next';

import {getCoachesQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Avatar} from '../Avatar';
import {ChoiceChip} from '../ChoiceChips';
import {chooseOption} from '../sheets/chooseOption';

export function createCoachOption({id, name, colorIndex}) {
  return {
    value: id,
    label: name,
    leading: <Avatar name={name} colorIndex={colorIndex} size={32} />,
  };
}

/** A null `coachMembershipId` means all coaches. */
export function CoachFilterChip({coachMembershipId, onChange}) {
  const {t} = useTranslation('lessons');
  const coaches = useApiQuery(getCoachesQuery(useWorkspace().business.id)).data?.items ?? [];
  const options = [
    {value: null, label: t('calendar.allCoaches'), icon: 'account-group-outline'},
    ...coaches.map(createCoachOption),
  ];

  async function chooseCoach() {
    const value = await chooseOption({
      title: t('calendar.filterTitle'),
      options,
      selectedValue: coachMembershipId,
    });
    if (value !== undefined) {
      onChange(value);
    }
  }

  const label =
    options.find(option => option.value === coachMembershipId)?.label ?? t('fields.coach');
  return (
    <ChoiceChip
      role="button"
      label={label}
      trailingIcon="chevron-down"
      isSelected={coachMembershipId !== null}
      onPress={chooseCoach}
    />
  );
}
