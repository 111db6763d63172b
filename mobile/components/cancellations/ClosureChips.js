import {countDaysBetween} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {StatusChip} from '../StatusChip';

export function ClosureChips({closure: {startDate, endDate}}) {
  const {t} = useTranslation('cancellations');
  const {today} = useWorkspace();
  return (
    <>
      <StatusChip label={t('dayCount', {count: countDaysBetween(startDate, endDate) + 1})} />
      {startDate <= today && today <= endDate && (
        <StatusChip label={t('closure.current')} tone="warning" />
      )}
    </>
  );
}
