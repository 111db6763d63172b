import {CancellationDetails} from '../../../components/cancellations/CancellationDetails';
import {CancellationHeading} from '../../../components/cancellations/CancellationHeading';
import {ClosureChips} from '../../../components/cancellations/ClosureChips';
import {ParentMessageCard} from '../../../components/cancellations/ParentMessageCard';
import {RemoveClosureItem} from '../../../components/cancellations/RemoveClosureItem';
import {DetailGroup} from '../../../components/DetailGroup';
import {QueryState} from '../../../components/layout/QueryState';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {getClosureQuery} from '../../../src/api/cancellations';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {describeClosureDates} from '../../../src/i18n/describeCancellation';
import {composeClosureMessage} from '../../../src/i18n/parentMessages';

export function ClosureScreen({route}) {
  const {closureId} = route.params;
  const {business} = useWorkspace();
  return (
    <QueryState query={useApiQuery(getClosureQuery(closureId))}>
      {closure => (
        <ScrollScreen>
          <CancellationHeading
            date={closure.startDate}
            title={closure.name}
            detail={describeClosureDates(closure)}
          >
            <ClosureChips closure={closure} />
          </CancellationHeading>
          <ParentMessageCard text={composeClosureMessage(business, closure)} />
          <CancellationDetails source={{closureId}} record={closure} />
          <DetailGroup>
            <RemoveClosureItem closure={closure} />
          </DetailGroup>
        </ScrollScreen>
      )}
    </QueryState>
  );
}
