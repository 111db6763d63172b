import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getSessionsQuery} from '../../src/api/sessions';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {isUpcoming, needsMarks} from '../../src/sessionState';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {CoverCoachButton} from '../team/CoverCoachButton';

/** What a scheduler can do about today: cover a coach, and cancel the remaining lessons. */
export function TodayButtons() {
  const {t} = useTranslation('cancellations');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const dayRange = {from: today, to: today, coachMembershipId: null};
  const {data: sessions = [], hasNextPage} = usePagedQuery(getSessionsQuery(business.id, dayRange));
  const canCancel =
    hasNextPage || sessions.some(session => needsMarks(session) && isUpcoming(session));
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
