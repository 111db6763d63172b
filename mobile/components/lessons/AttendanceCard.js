import {formatTimeRange} from '@otterlane/domain/dateFormats';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {useAttendance} from '../../src/hooks/useAttendance';
import {useOpenLesson} from '../../src/hooks/useOpenLesson';
import {useQueuedMarks} from '../../src/hooks/useQueuedMarks';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {joinStudentNames} from '../../src/i18n/describeSession';
import {openSheet} from '../../src/stores/sheetStore';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';
import {Touchable} from '../Touchable';
import {CancelLessonSheet} from './CancelLessonSheet';
import {GroupMarkButtons} from './GroupMarkButtons';
import {LessonFlags} from './LessonFlags';
import {LessonLocation} from './LessonLocation';
import {LessonStatusChip} from './LessonStatusChip';
import {RosterItem} from './RosterItem';

/** A session with its roster and the buttons that mark it. */
export const AttendanceCard = memo(function AttendanceCard({session: savedSession}) {
  const session = useQueuedMarks(savedSession);
  const markStudents = useAttendance(session);
  const timeRange = formatTimeRange(session, useWorkspace().business.timezone);
  const isCancelled = session.status === 'CANCELLED';
  return (
    <Card role="group" aria-label={timeRange} style={styles.card}>
      <Touchable onPress={useOpenLesson(session)} style={styles.header}>
        <Row gap={2}>
          <Row isFilling isWrapping style={styles.titleRow}>
            <AppText variant="rowTitle" isStruck={isCancelled}>
              {timeRange}
            </AppText>
            <LessonStatusChip session={session} />
          </Row>
          <Icon name="chevron-right" />
        </Row>
        <LessonLocation session={session} />
        <LessonFlags session={session} />
        {isCancelled && (
          <AppText variant="detail" tone="secondaryText">
            {`${joinStudentNames(session.students)} · ${session.cancelReason}`}
          </AppText>
        )}
      </Touchable>
      {!isCancelled &&
        session.students.map(student => (
          <RosterItem
            key={student.id}
            session={session}
            student={student}
            markStudents={markStudents}
          />
        ))}
      <GroupMarkButtons
        session={session}
        markStudents={markStudents}
        onCancel={() => openSheet(CancelLessonSheet, {session})}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  header: {gap: 4, paddingVertical: 12, paddingLeft: 14, paddingRight: 10},
  titleRow: {justifyContent: 'space-between'},
});
