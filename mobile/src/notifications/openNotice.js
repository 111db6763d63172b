import {requestDestination} from '../stores/destinationStore';
import {PARENT_WORKSPACE_ID} from '../stores/preferencesStore';

// A notice opens the first screen whose parameter is in its payload.
const SUBJECT_SCREENS = {
  PARENT: [
    {screenName: 'Invoice', parameterName: 'invoiceId'},
    {screenName: 'Schedule', parameterName: 'studentId'},
  ],
  STAFF: [
    {screenName: 'Invoice', parameterName: 'invoiceId'},
    {screenName: 'Lesson', parameterName: 'sessionId'},
    {screenName: 'Report', parameterName: 'weekStart'},
  ],
};

function getSubjectScreen(payload) {
  const screen = SUBJECT_SCREENS[payload.audience].find(entry => payload[entry.parameterName]);
  if (!screen) {
    return {screenName: 'Home'};
  }
  const {screenName, parameterName} = screen;
  return {screenName, params: {[parameterName]: payload[parameterName]}};
}

/** Opens the subject of `payload`. A reminder that the phone scheduled has no `notificationId`. */
export function openNotice({notificationId, payload}) {
  const workspaceId = payload.audience === 'PARENT' ? PARENT_WORKSPACE_ID : payload.businessId;
  requestDestination({...getSubjectScreen(payload), workspaceId, notificationId});
}
