import {useNavigation} from '@react-navigation/native';

import {useWorkspace} from './useWorkspace';

/** Returns a function that opens the session's screen, or undefined if the user cannot see it. */
export function useOpenLesson(session) {
  const navigation = useNavigation();
  const {membership, hasPermission} = useWorkspace();
  const isVisible = hasPermission('manageSchedule') || session.coachMembershipId === membership.id;
  return isVisible ? () => navigation.navigate('Lesson', {sessionId: session.id}) : undefined;
}
