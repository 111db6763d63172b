import {requestDestination} from '../stores/destinationStore';
import {PARENT_WORKSPACE_ID} from '../stores/preferencesStore';

// A notice opens the first screen whose parameter is in its payload and whose `types`, if any,
// include its type.
const SUBJECT_SCREENS = {
  PARENT: [
    {screenName: 'Invoice', parameterName: 'invoiceId'},
    {screenName: 'Child', parameterName: 'studentId', types: ['LOW_CREDITS', 'CREDITS_EXPIRING']},
    {screenName: 'Schedule', parameterName: 'studentId'},
  ],
  STAFF: [
    {screenName: 'Invoice', parameterName: 'invoiceId'},
    {screenName: 'Lesson', parameterName: 'sessionId'},
    {screenName: 'Report', parameterName: 'weekStart'},
    {screenName: 'Coach', parameterName: 'membershipId'},
    {screenName: 'Student', parameterName: 'studentId'},
    {screenName: 'Calendar', parameterName: 'date'},
  ],
};

function getSubjectScreen(type, payload) {
  const screen = SUBJECT_SCREENS[payload.audience].find(
    ({parameterName, types}) => payload[parameterName] && (!types || types.includes(type)),
  );
  if (!screen) {
    return {screenName: 'Home'};
  }
  const {screenName, parameterName} = screen;
  return {screenName, params: {[parameterName]: payload[parameterName]}};
}

/** Opens the subject of `payload`. A reminder that the phone scheduled has no `notificationId`. */
export function openNotice({notificationId, type, payload}) {
  const workspaceId = payload.audience === 'PARENT' ? PARENT_WORKSPACE_ID : payload.businessId;
  requestDestination({...getSubjectScreen(type, payload), workspaceId, notificationId});
}
