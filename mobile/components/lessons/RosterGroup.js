import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAttendance} from '../../src/hooks/useAttendance';
import {useRosterChanges} from '../../src/hooks/useRosterChanges';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailGroup} from '../DetailGroup';
import {GroupMarkButtons} from './GroupMarkButtons';
import {RosterItem} from './RosterItem';

export function RosterGroup({session}) {
  const {t} = useTranslation('lessons');
  const navigation = useNavigation();
  const {hasPermission} = useWorkspace();
  const markStudents = useAttendance(session);
  const {addStudent, removeStudent} = useRosterChanges(session);
  const canChangeRoster = hasPermission('manageSchedule') && session.status !== 'CANCELLED';

  function listExtraOptions(student) {
    return [
      hasPermission('viewStudents') && {
        value: 'OPEN',
        label: t('roster.open'),
        icon: 'account-outline',
        onChoose: () => navigation.navigate('Student', {studentId: student.id}),
      },
      canChangeRoster &&
        session.students.length > 1 && {
          value: 'REMOVE',
          label: t('roster.remove'),
          icon: 'account-minus-outline',
          tone: 'error',
          requiresNetwork: true,
          onChoose: () => removeStudent(student),
        },
    ].filter(Boolean);
  }

  return (
    <DetailGroup
      title={t('roster.title', {count: session.students.length})}
      action={
        canChangeRoster && {
          label: t('roster.add'),
          icon: 'plus',
          requiresNetwork: true,
          onPress: addStudent,
        }
      }
    >
      {session.students.map(student => (
        <RosterItem
          key={student.id}
          session={session}
          student={student}
          markStudents={markStudents}
          extraOptions={listExtraOptions(student)}
        />
      ))}
      <GroupMarkButtons session={session} markStudents={markStudents} />
    </DetailGroup>
  );
}
