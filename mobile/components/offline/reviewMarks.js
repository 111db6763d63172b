import i18next from 'i18next';

import {listSessionEntries} from '../../src/offline/queueEntries';
import {getAttendanceQueue, getQueueEntries} from '../../src/stores/attendanceQueueStore';
import {openSheet} from '../../src/stores/sheetStore';
import {displayToast} from '../../src/stores/toastStore';
import {ConflictReviewSheet} from './ConflictReviewSheet';
import {RejectedMarksSheet} from './RejectedMarksSheet';

async function reviewConflict(conflict) {
  const sessionEntries = listSessionEntries(getQueueEntries(), conflict.session.id);
  const answer = await openSheet(ConflictReviewSheet, {sessionEntries});
  if (answer?.resolution === 'APPLY') {
    await getAttendanceQueue().applyMarks(answer.currentSession);
  } else if (answer?.resolution === 'DISCARD') {
    await getAttendanceQueue().discardEntries(sessionEntries);
  }
  if (answer) {
    await reviewMarks();
  }
}

async function reportRejections() {
  const hasRejections = getQueueEntries().some(entry => entry.status === 'REJECTED');
  const acknowledgedEntries = hasRejections && (await openSheet(RejectedMarksSheet));
  if (acknowledgedEntries) {
    await getAttendanceQueue().discardEntries(acknowledgedEntries);
    await reviewMarks();
  }
}

/** Shows each conflict, then the rejected marks, until none is left or the user closes the sheet. */
export async function reviewMarks() {
  const conflict = getQueueEntries().find(entry => entry.status === 'CONFLICT');
  try {
    await (conflict ? reviewConflict(conflict) : reportRejections());
  } catch {
    displayToast({message: i18next.t('offline:storageFailed'), tone: 'error'});
  }
}
