import {useEffect} from 'react';

import {reviewMarks} from '../../components/offline/reviewMarks';
import {hasNewRefusal} from '../offline/queueEntries';
import {useAttendanceQueueStore} from '../stores/attendanceQueueStore';
import {useSheetStore} from '../stores/sheetStore';

function handleQueueChange(state, previousState) {
  if (hasNewRefusal(state.entries, previousState.entries) && !useSheetStore.getState().sheet) {
    reviewMarks();
  }
}

/** Opens the review when the server refuses a mark, unless the user is in another sheet. */
export function useReviewPrompt() {
  useEffect(() => useAttendanceQueueStore.subscribe(handleQueueChange), []);
}
