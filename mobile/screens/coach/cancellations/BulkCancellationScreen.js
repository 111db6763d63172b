import {formatInstant} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {BulkCancellationChip} from '../../../components/cancellations/BulkCancellationChip';
import {CancellationDetails} from '../../../components/cancellations/CancellationDetails';
import {CancellationHeading} from '../../../components/cancellations/CancellationHeading';
import {ParentMessageCard} from '../../../components/cancellations/ParentMessageCard';
import {UndoCancellationItem} from '../../../components/cancellations/UndoCancellationItem';
import {DetailGroup} from '../../../components/DetailGroup';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {getBulkCancellationQuery} from '../../../src/api/cancellations';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {describePeriod} from '../../../src/i18n/describeCancellation';
import {composeBulkCancellationMessage} from '../../../src/i18n/parentMessages';

export function BulkCancellationScreen({route}) {
  const {t} = useTranslation('cancellations');
  const {bulkCancellationId} = route.params;
  const {business} = useWorkspace();
  const {timezone} = business;
  return (
    <QueryState query={useApiQuery(getBulkCancellationQuery(bulkCancellationId))}>
      {bulkCancellation => (
        <ScrollScreen>
          <CancellationHeading
            date={getLocalDate(bulkCancellation.startsAt, timezone)}
            title={bulkCancellation.reason}
            detail={describePeriod(bulkCancellation, timezone)}
          >
            <BulkCancellationChip bulkCancellation={bulkCancellation} />
          </CancellationHeading>
          {bulkCancellation.undoneAt && (
            <Callout
              icon="undo-variant"
              tone="success"
              message={t('bulk.undoneAt', {
                time: formatInstant(bulkCancellation.undoneAt, timezone),
              })}
            />
          )}
          <ParentMessageCard text={composeBulkCancellationMessage(business, bulkCancellation)} />
          {bulkCancellation.restorableCount > 0 && (
            <DetailGroup>
              <UndoCancellationItem bulkCancellation={bulkCancellation} />
            </DetailGroup>
          )}
          <CancellationDetails source={{bulkCancellationId}} record={bulkCancellation} />
        </ScrollScreen>
      )}
    </QueryState>
  );
}
