import {getCoachWorkloadsQuery} from '../../src/api/team';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {SheetBody} from '../sheets/SheetBody';
import {CoachRow} from './CoachRow';
import {CoachSearchList} from './CoachSearchList';
import {CoachWorkloadRow} from './CoachWorkloadRow';

/**
 * For openSheet. Lists the coaches with their sessions in `dateRange`, and closes with one's id, or
 * with null for `nullOption` (`{title, icon}`).
 */
export function CoachWorkloadSheet({
  dateRange,
  selectedId,
  nullOption,
  isActiveOnly,
  onClose,
  ...props
}) {
  const workloadsQuery = useApiQuery(
    getCoachWorkloadsQuery(useWorkspace().business.id, dateRange),
    {
      select: ({items}) => ({
        items: items.filter(({status}) => !isActiveOnly || status === 'ACTIVE'),
      }),
    },
  );
  const getRowProps = id => ({
    isSelected: selectedId === undefined ? undefined : id === selectedId,
    onPress: () => onClose(id),
  });
  return (
    <SheetBody hasOwnList onClose={onClose} {...props}>
      <CoachSearchList
        query={workloadsQuery}
        header={nullOption && <CoachRow {...nullOption} {...getRowProps(null)} />}
        renderCoach={coach => <CoachWorkloadRow coach={coach} {...getRowProps(coach.id)} />}
      />
    </SheetBody>
  );
}
