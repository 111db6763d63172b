import {formatDay} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {getSessionCountsQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useSessionsWithQueuedMarks} from '../../src/hooks/useQueuedMarks';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {GreetingCard} from '../GreetingCard';
import {Column} from '../layout/Flex';
import {StatTiles} from '../StatTiles';

function countSessions(sessions) {
  return {
    sessionCount: sessions.filter(session => session.status !== 'CANCELLED').length,
    completedCount: sessions.filter(session => session.status === 'COMPLETED').length,
  };
}

/** Counts the loaded `sessions`, queued marks included. The server counts a day of several pages. */
export function DaySummary({dayRange, sessions, hasNextPage}) {
  const {t} = useTranslation('home');
  const {account, business, today} = useWorkspace();
  const loadedCounts = countSessions(useSessionsWithQueuedMarks(sessions));
  const countsQuery = useApiQuery(getSessionCountsQuery(business.id, dayRange), {
    enabled: hasNextPage,
  });
  const counts = hasNextPage ? countsQuery.data?.items[0] : loadedCounts;
  return (
    <Column gap={10}>
      <GreetingCard name={account.user.name} summary={`${formatDay(today)} · ${business.name}`} />
      {counts?.sessionCount > 0 && (
        <StatTiles
          stats={[
            {label: t('stats.lessons'), value: counts.sessionCount},
            {label: t('stats.marked'), value: counts.completedCount, tone: 'success'},
            {
              label: t('stats.remaining'),
              value: counts.sessionCount - counts.completedCount,
              tone: 'primary',
            },
          ]}
        />
      )}
    </Column>
  );
}
