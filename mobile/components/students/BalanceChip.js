import {StatusChip} from '../StatusChip';
import {useBalanceSummary} from './useBalanceSummary';

export function BalanceChip({student}) {
  return <StatusChip {...useBalanceSummary(student)} />;
}
