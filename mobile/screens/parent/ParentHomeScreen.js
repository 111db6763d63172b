import {useTranslation} from 'react-i18next';

import {InvitationCards} from '../../components/account/InvitationCards';
import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/layout/QueryState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NotificationPrompt} from '../../components/notifications/NotificationPrompt';
import {UnpaidInvoices} from '../../components/payments/UnpaidInvoices';
import {StudentRow} from '../../components/students/StudentRow';
import {getStudentQuery} from '../../src/api/students';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';

function ChildBalance({studentId}) {
  const studentQuery = useApiQuery(getStudentQuery(studentId));
  return (
    <QueryState query={studentQuery}>{student => <StudentRow student={student} />}</QueryState>
  );
}

export function ParentHomeScreen() {
  const {t} = useTranslation('parent');
  const {user, children} = useWorkspace().account;
  return (
    <ScrollScreen>
      <InvitationCards />
      <UnpaidInvoices />
      <NotificationPrompt />
      {children.map(child => (
        <ChildBalance key={child.id} studentId={child.id} />
      ))}
      {children.length === 0 && (
        <EmptyState
          icon="account-child-outline"
          title={t('noChild.title')}
          message={t('noChild.message', {email: user.email})}
        />
      )}
    </ScrollScreen>
  );
}
