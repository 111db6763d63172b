import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';
import {useAuthStore} from '../stores/authStore';
import {requestDestination} from '../stores/destinationStore';

// React Native's URLSearchParams throws on a cut-off escape sequence, such as `email=a%4`.
function parseInvitedEmail(queryString) {
  try {
    return new URLSearchParams(queryString).get('email');
  } catch {
    return null;
  }
}

function handleLink(url) {
  const [path, queryString] = url.replace('otterlane://', '').split('?');
  if (path === 'invitation') {
    useAuthStore.setState({invitedEmail: parseInvitedEmail(queryString)});
  } else if (path === 'inbox') {
    requestDestination({screenName: 'Inbox'});
  }
}

/** Handles the `otterlane://` links on the server's pages. */
export function useAppLinks() {
  const {links} = useServices();
  useEffect(() => links.subscribe(handleLink), [links]);
}
