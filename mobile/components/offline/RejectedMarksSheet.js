import {groupByKey} from '@otterlane/domain/collections';
import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {countMarks, listFinalMarks} from '../../src/offline/queueEntries';
import {useAttendanceQueueStore} from '../../src/stores/attendanceQueueStore';
import {Button} from '../Button';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {SheetBody} from '../sheets/SheetBody';
import {QueuedMarkItem} from './QueuedMarkItem';

function RejectedSessionGroup({sessionEntries}) {
  const {t} = useTranslation('offline');
  const [{session, timezone, errorCode}] = sessionEntries;
  return (
    <DetailGroup>
      <DetailItem
        icon="alert-circle-outline"
        tone="error"
        title={formatInstant(session.startsAt, timezone)}
        detail={t([`rejected.reason.${errorCode}`, 'rejected.reason.UNKNOWN'])}
      />
      {listFinalMarks(sessionEntries).map(mark => (
        <QueuedMarkItem key={mark.studentId} mark={mark} />
      ))}
    </DetailGroup>
  );
}

/** Lists the marks that the server will not accept, and closes with their entries once read. */
export function RejectedMarksSheet({onClose}) {
  const {t} = useTranslation('offline');
  const entries = useAttendanceQueueStore().entries.filter(entry => entry.status === 'REJECTED');
  const count = countMarks(entries);
  return (
    <SheetBody
      title={t('rejected.title', {count})}
      message={t('rejected.message', {count})}
      footer={<Button label={t('rejected.acknowledge')} onPress={() => onClose(entries)} />}
      onClose={onClose}
    >
      {[...groupByKey(entries, entry => entry.session.id)].map(([sessionId, sessionEntries]) => (
        <RejectedSessionGroup key={sessionId} sessionEntries={sessionEntries} />
      ))}
    </SheetBody>
  );
}
