import {EXPIRING_WINDOW_DAYS} from '@otterlane/domain/credits';
import {formatDateRange} from '@otterlane/domain/dateFormats';
import {addDays} from '@otterlane/domain/dates';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';
import {Column} from '../layout/Flex';
import {StatTiles} from '../StatTiles';

export function ReportFigures({report}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {today, hasPermission} = useWorkspace();
  const hasUnmarked = report.sessionsUnmarked > 0;
  const canOpenUnmarked = hasUnmarked && hasPermission('markAttendance');
  const expiringTo = addDays(report.expiringFrom, EXPIRING_WINDOW_DAYS);
  const isExpiring = report.expiringCredits > 0 && expiringTo >= today;
  const canOpenExpiring = isExpiring && hasPermission('viewStudents');

  const sessionStats = [
    {label: t('held'), value: report.sessionsCompleted, tone: 'success'},
    {label: t('cancelled'), value: report.sessionsCancelled},
    {
      label: t('unmarked'),
      value: report.sessionsUnmarked,
      tone: hasUnmarked ? 'warning' : 'text',
      onPress: canOpenUnmarked ? () => navigation.navigate('NeedsMarking') : undefined,
    },
  ];
  const studentStats = [
    {label: t('activeStudents'), value: report.activeStudents, tone: 'primary'},
    {label: t('noShows'), value: report.noShows},
  ];
  return (
    <Column gap={10}>
      <StatTiles stats={sessionStats} />
      <StatTiles stats={studentStats} />
      <Callout
        icon="timer-sand"
        tone={isExpiring ? 'warning' : 'secondaryText'}
        title={t('expiring.title', {count: report.expiringCredits})}
        message={t('expiring.message', {range: formatDateRange(report.expiringFrom, expiringTo)})}
        onPress={
          canOpenExpiring ? () => navigation.push('Students', {filter: 'EXPIRING'}) : undefined
        }
      />
    </Column>
  );
}
