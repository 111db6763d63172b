import {getCoachWorkloadsQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {PagedList} from '../layout/PagedList';
import {CoachWorkloadRow} from './CoachWorkloadRow';

function selectTeachingCoaches({items}) {
  return items
    .filter(coach => coach.sessionCount > 0)
    .sort(
      (first, second) =>
        second.uncoveredCount - first.uncoveredCount || second.conflictCount - first.conflictCount,
    );
}

/** One row for each coach who teaches in `dateRange`, led by those whose sessions need attention. */
export function CoachWorkloadList({dateRange, onSelect, ...props}) {
  const workloadsQuery = useApiQuery(
    getCoachWorkloadsQuery(useWorkspace().business.id, dateRange),
    {
      select: selectTeachingCoaches,
    },
  );
  return (
    <PagedList
      query={workloadsQuery}
      renderItem={coach => <CoachWorkloadRow coach={coach} onPress={() => onSelect(coach.id)} />}
      {...props}
    />
  );
}
