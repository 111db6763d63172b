import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {getSessionQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {listSessionChanges} from '../../src/offline/listSessionChanges';
import {findRosterStudent, listFinalMarks, rebaseMarks} from '../../src/offline/queueEntries';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {SheetBody} from '../sheets/SheetBody';
import {QueuedMarkItem} from './QueuedMarkItem';

const FIELD_ICONS = {
  time: 'calendar-clock-outline',
  coach: 'account-outline',
  location: 'map-marker-outline',
  students: 'account-multiple-outline',
};

function ChangeItem({change: {field, previousText, currentText}}) {
  const {t} = useTranslation('offline');
  return (
    <DetailItem icon={FIELD_ICONS[field]} label={t(`lessons:fields.${field}`)} title={currentText}>
      <AppText
        aria-label={t('review.previous', {previousText})}
        variant="detail"
        tone="secondaryText"
        isStruck
      >
        {previousText}
      </AppText>
    </DetailItem>
  );
}

function ReviewedMarkItem({mark, session}) {
  const {t} = useTranslation('offline');
  const student = findRosterStudent(session, mark.studentId);
  const detail = student
    ? student.outcome && t('review.savedAs', {outcome: t(`lessons:outcome.${student.outcome}`)})
    : t('review.removedStudent');
  return <QueuedMarkItem mark={mark} detail={detail} />;
}

/** Closes with `{resolution: 'APPLY', currentSession}` or `{resolution: 'DISCARD'}`. */
export function ConflictReviewSheet({sessionEntries, onClose}) {
  const {t} = useTranslation('offline');
  const [conflict] = sessionEntries;
  const {session, timezone} = conflict;
  // The session may have changed again since the conflict was recorded.
  const sessionQuery = useApiQuery(getSessionQuery(session.id), {staleTime: 0});
  const isRefreshed = sessionQuery.isFetchedAfterMount && sessionQuery.isSuccess;
  const currentSession = isRefreshed ? sessionQuery.data : conflict.currentSession;

  const changes = listSessionChanges(session, currentSession, timezone);
  const marks = listFinalMarks(sessionEntries);
  const applicableCount = rebaseMarks(sessionEntries, currentSession).length;
  const isSameVersion = currentSession.version === session.version;
  const footer = (
    <>
      {applicableCount > 0 && (
        <Button
          label={t('review.apply', {count: applicableCount})}
          onPress={() => onClose({resolution: 'APPLY', currentSession})}
        />
      )}
      <Button
        label={t('review.discard', {count: marks.length})}
        variant="tinted"
        tone="error"
        onPress={() => onClose({resolution: 'DISCARD'})}
      />
    </>
  );
  return (
    <SheetBody
      title={t(isSameVersion ? 'review.markedTitle' : 'review.changedTitle')}
      message={`${formatInstant(session.startsAt, timezone)} · ${session.location}`}
      footer={footer}
      onClose={onClose}
    >
      {currentSession.status === 'CANCELLED' && (
        <Callout
          icon="calendar-remove-outline"
          tone="error"
          title={t('review.cancelled', {reason: currentSession.cancelReason})}
          message={t('review.cancelledHint')}
        />
      )}
      {changes.length > 0 && (
        <DetailGroup title={t('review.changes')}>
          {changes.map(change => (
            <ChangeItem key={change.field} change={change} />
          ))}
        </DetailGroup>
      )}
      <DetailGroup title={t('review.marks', {count: marks.length})}>
        {marks.map(mark => (
          <ReviewedMarkItem key={mark.studentId} mark={mark} session={currentSession} />
        ))}
      </DetailGroup>
    </SheetBody>
  );
}
