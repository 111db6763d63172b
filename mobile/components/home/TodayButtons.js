import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getSessionCountsQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {CoverCoachButton} from '../team/CoverCoachButton';

/** What a scheduler can do about today: cover a coach, and cancel the unmarked lessons. */
export function TodayButtons() {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const dayRange = {from: today, to: today, coachMembershipId: null};
  const counts = useApiQuery(getSessionCountsQuery(business.id, dayRange)).data?.items[0];
  const canCancel = counts?.sessionCount > counts?.completedCount;
  if (!business.hasTeam && !canCancel) {
    return null;
  }
  return (
    <ButtonRow>
      {business.hasTeam && <CoverCoachButton />}
      {canCancel && (
        <Button
          label={t('home.cancel')}
          icon="weather-lightning"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('CancelLessons')}
        />
      )}
    </ButtonRow>
  );
}
