import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ACCOUNT_QUERY} from '../api/account';
import {queryClient} from '../api/queryClient';
import {useAuthStore} from '../stores/authStore';
import {requestDestination} from '../stores/destinationStore';
import {displayToast} from '../stores/toastStore';
import {useWorkspace} from './useWorkspace';

/** Takes a signed-in user who opens an invitation link to Home, where they can answer it. */
export function useInvitationLink() {
  const {t} = useTranslation('parent');
  const {email} = useWorkspace().account.user;
  const invitedEmail = useAuthStore(state => state.invitedEmail);

  useEffect(() => {
    if (!invitedEmail) {
      return;
    }
    useAuthStore.setState({invitedEmail: null});
    if (invitedEmail === email) {
      queryClient.invalidateQueries({queryKey: ACCOUNT_QUERY.queryKey});
      requestDestination({screenName: 'Home'});
    } else {
      displayToast({message: t('otherInvitation', {email: invitedEmail}), tone: 'warning'});
    }
  }, [invitedEmail, email, t]);
}
