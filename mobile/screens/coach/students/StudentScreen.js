import {formatDateAs} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Callout} from '../../../components/Callout';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {Hero} from '../../../components/Hero';
import {StudentBillingGroups} from '../../../components/invoices/StudentBillingGroups';
import {QueryPlaceholder, QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {UpcomingLessonItem} from '../../../components/lessons/UpcomingLessonItem';
import {PreviewGroup} from '../../../components/PreviewGroup';
import {StatTiles} from '../../../components/StatTiles';
import {useBalanceSummary} from '../../../components/students/useBalanceSummary';
import {CreditHistoryItem} from '../../../components/students/CreditHistoryItem';
import {PackageGroup} from '../../../components/students/PackageGroup';
import {ParentGroup} from '../../../components/students/ParentGroup';
import {StudentActions} from '../../../components/students/StudentActions';
import {StudentButtons} from '../../../components/students/StudentButtons';
import {getUpcomingSessionsQuery} from '../../../src/api/sessions';
import {getCreditHistoryQuery, getStudentQuery, getStudentsQuery} from '../../../src/api/students';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useListedRecordQuery} from '../../../src/hooks/useListedRecordQuery';
import {useUpcomingSessionsQuery} from '../../../src/hooks/useUpcomingSessionsQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function StudentSummary({student}) {
  const {t} = useTranslation('students');
  const {name, birthYear, notes, archived, remainingCredits, owedLessons, earliestExpiry} = student;
  const {tone} = useBalanceSummary(student);
  const stats = [
    owedLessons > 0
      ? {label: t('detail.owed'), value: owedLessons, tone}
      : {label: t('detail.left'), value: remainingCredits, tone},
    {
      label: t('detail.nextExpiry'),
      value: earliestExpiry ? formatDateAs(earliestExpiry, 'D MMM') : t('none'),
    },
  ];
  return (
    <>
      <Hero name={name} detail={birthYear && t('detail.born', {birthYear})} />
      {archived && (
        <Callout
          icon="archive-outline"
          tone="warning"
          title={t('filter.ARCHIVED')}
          message={t('detail.archived')}
        />
      )}
      <StatTiles stats={stats} />
      {notes !== '' && (
        <DetailGroup>
          <DetailItem icon="note-text-outline" tone="secondaryText" label={t('detail.notes')}>
            <AppText>{notes}</AppText>
          </DetailItem>
        </DetailGroup>
      )}
    </>
  );
}

export function StudentScreen({navigation, route}) {
  const {studentId} = route.params;
  const {t} = useTranslation('students');
  const {business, today, hasPermission} = useWorkspace();
  const studentQuery = useListedRecordQuery(
    getStudentQuery(studentId),
    getStudentsQuery(business.id),
    studentId,
  );
  const sessionsQuery = useUpcomingSessionsQuery(getUpcomingSessionsQuery(studentId, today));
  const historyQuery = usePagedQuery(getCreditHistoryQuery(studentId));
  const canEdit = hasPermission('editStudents');
  const openScreen = (screenName, params) =>
    navigation.navigate(screenName, {studentId, ...params});

  return (
    <QueryState query={studentQuery}>
      {student => (
        <ScrollScreen>
          <StudentSummary student={student} />
          {studentQuery.isPartial ? (
            <QueryPlaceholder query={studentQuery} />
          ) : (
            <>
              {!student.archived && <StudentButtons studentId={studentId} />}
              <PackageGroup
                packages={student.packages}
                today={today}
                onSelect={canEdit && (({id}) => openScreen('CorrectPackage', {packageId: id}))}
              />
              <PreviewGroup
                title={t('lessons.title')}
                query={sessionsQuery}
                renderItem={session => <UpcomingLessonItem session={session} />}
                emptyIcon="calendar-blank-outline"
                emptyMessage={t('lessons.empty')}
                onSeeAll={() => openScreen('StudentLessons')}
              />
              <PreviewGroup
                title={t('history.title')}
                query={historyQuery}
                renderItem={entry => <CreditHistoryItem entry={entry} />}
                emptyIcon="history"
                emptyMessage={t('history.empty')}
                onSeeAll={() => openScreen('CreditHistory')}
              />
              {hasPermission('manageInvoices') && <StudentBillingGroups student={student} />}
              <ParentGroup student={student} />
              {canEdit && <StudentActions student={student} />}
            </>
          )}
        </ScrollScreen>
      )}
    </QueryState>
  );
}
