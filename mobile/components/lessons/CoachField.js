import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCoachesQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {FieldFrame} from '../form/FieldFrame';
import {SelectBox} from '../form/SelectBox';
import {chooseOption} from '../sheets/chooseOption';
import {createCoachOption} from './CoachFilterChip';

export function CoachField() {
  const {t} = useTranslation('lessons');
  const {field, fieldState} = useController({name: 'coachMembershipId'});
  const coaches = useApiQuery(getCoachesQuery(useWorkspace().business.id)).data?.items ?? [];
  const label = t('fields.coach');

  async function chooseCoach() {
    const options = coaches.map(createCoachOption);
    field.onChange(
      (await chooseOption({title: label, options, selectedValue: field.value})) ?? field.value,
    );
  }

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <SelectBox
        label={label}
        icon="whistle-outline"
        text={coaches.find(coach => coach.id === field.value)?.name}
        placeholder={t('choose')}
        hasError={fieldState.invalid}
        onPress={chooseCoach}
      />
    </FieldFrame>
  );
}
