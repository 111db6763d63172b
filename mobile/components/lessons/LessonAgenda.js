import {groupByKey} from '@otterlane/domain/collections';
import {formatDay} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useMemo} from 'react';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {GroupHeading} from '../GroupHeading';
import {PagedList} from '../layout/PagedList';
import {LessonRow} from './LessonRow';

function groupByDay(sessions, timezone) {
  const groups = groupByKey(sessions, session => getLocalDate(session.startsAt, timezone));
  return [...groups].flatMap(([date, items]) => [{id: date, heading: formatDay(date)}, ...items]);
}

function groupByCoach(sessions) {
  const groups = groupByKey(sessions, session => session.coachMembershipId);
  return [...groups].flatMap(([id, items]) => [{id, heading: items[0].coachName}, ...items]);
}

/** A PagedList of sessions, under a heading for each day or each coach. */
export function LessonAgenda({query, isGroupedByCoach, SessionComponent = LessonRow, ...props}) {
  const {timezone} = useWorkspace().business;
  const sessions = query.data;
  const items = useMemo(
    () => sessions && (isGroupedByCoach ? groupByCoach(sessions) : groupByDay(sessions, timezone)),
    [sessions, isGroupedByCoach, timezone],
  );
  return (
    <PagedList
      query={query}
      items={items}
      renderItem={item =>
        item.heading ? <GroupHeading title={item.heading} /> : <SessionComponent session={item} />
      }
      {...props}
    />
  );
}
