import {useTranslation} from 'react-i18next';

import {StatusChip} from '../StatusChip';

export function BulkCancellationChip({bulkCancellation: {undoneAt, sessionCount}}) {
  const {t} = useTranslation('cancellations');
  return undoneAt ? (
    <StatusChip label={t('bulk.undone')} tone="success" />
  ) : (
    <StatusChip label={t('bulk.cancelled', {count: sessionCount})} tone="error" />
  );
}
