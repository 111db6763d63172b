import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';
import {useAuthStore} from '../stores/authStore';
import {requestDestination} from '../stores/destinationStore';

function handleLink(url) {
  const [path, queryString] = url.replace('otterlane://', '').split('?');
  if (path === 'invitation') {
    useAuthStore.setState({invitedEmail: new URLSearchParams(queryString).get('email')});
  } else if (path === 'inbox') {
    requestDestination({screenName: 'Inbox'});
  }
}

/** Handles the `otterlane://` links on the server's pages. */
export function useAppLinks() {
  const {links} = useServices();
  useEffect(() => links.subscribe(handleLink), [links]);
}
