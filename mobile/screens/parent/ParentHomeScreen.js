import {formatDay} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {InvitationCards} from '../../components/account/InvitationCards';
import {ChangesBanner} from '../../components/family/ChangesBanner';
import {ChildCard} from '../../components/family/ChildCard';
import {NoChildState} from '../../components/family/NoChildState';
import {GreetingCard} from '../../components/GreetingCard';
import {QueryState} from '../../components/layout/QueryState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NotificationPrompt} from '../../components/notifications/NotificationPrompt';
import {UnpaidInvoices} from '../../components/payments/UnpaidInvoices';
import {FAMILY_OVERVIEW_QUERY} from '../../src/api/family';
import {isAttendingToday} from '../../src/family/bookings';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';

function FamilyGreeting({overview}) {
  const {t} = useTranslation('parent');
  const {account, today} = useWorkspace();
  const hasLessonToday = overview?.children.some(child =>
    child.nextBookings.some(isAttendingToday),
  );
  const day = formatDay(today);
  return (
    <GreetingCard
      name={account.user.name}
      summary={hasLessonToday ? t('home.lessonDay', {day}) : day}
    />
  );
}

export function ParentHomeScreen() {
  const {invitations} = useWorkspace().account;
  const overviewQuery = useApiQuery(FAMILY_OVERVIEW_QUERY);
  const overview = overviewQuery.data;
  return (
    <ScrollScreen>
      <FamilyGreeting overview={overview} />
      <InvitationCards />
      {overview?.changes.length > 0 && (
        <ChangesBanner changes={overview.changes} hasChildNames={overview.children.length > 1} />
      )}
      <UnpaidInvoices />
      <QueryState query={overviewQuery}>
        {({children}) => children.map(child => <ChildCard key={child.id} child={child} />)}
      </QueryState>
      {overview?.children.length === 0 && invitations.length === 0 && <NoChildState />}
      {overview?.children.length > 0 && <NotificationPrompt />}
    </ScrollScreen>
  );
}
