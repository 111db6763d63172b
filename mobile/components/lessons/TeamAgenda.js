import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {CoachWorkloadList} from '../team/CoachWorkloadList';
import {LessonAgenda} from './LessonAgenda';

// Less than a page, so a list that is grouped by coach is complete and never regroups as it loads.
const MAX_GROUPED_SESSION_COUNT = 40;

/** A LessonAgenda of all coaches. With many sessions, it starts as one row for each coach. */
export function TeamAgenda({query, dateRange, header, emptyState, onSelectCoach}) {
  const {t} = useTranslation('lessons');
  const [prefersSummary, setPrefersSummary] = useState(true);
  const hasManySessions = query.data?.length > MAX_GROUPED_SESSION_COUNT;
  const listHeader = (
    <Column gap={14}>
      {header}
      {hasManySessions && (
        <GroupHeading
          title={t(prefersSummary ? 'calendar.byCoach' : 'calendar.byTime')}
          action={{
            label: t(prefersSummary ? 'calendar.showByTime' : 'calendar.showByCoach'),
            onPress: () => setPrefersSummary(!prefersSummary),
          }}
        />
      )}
    </Column>
  );
  return hasManySessions && prefersSummary ? (
    <CoachWorkloadList
      dateRange={dateRange}
      header={listHeader}
      emptyState={emptyState}
      onSelect={onSelectCoach}
    />
  ) : (
    <LessonAgenda
      query={query}
      header={listHeader}
      emptyState={emptyState}
      isGroupedByCoach={!hasManySessions && dateRange.from === dateRange.to}
    />
  );
}
