import i18next from 'i18next';

import {displayToast} from '../../src/stores/toastStore';

export function announceSavedInvoice({status, number, hasParent}) {
  const sentKey = hasParent ? 'send.done' : 'send.doneWithoutParent';
  const key = status === 'DRAFT' ? 'editor.draftSaved' : sentKey;
  displayToast({message: i18next.t(`invoices:${key}`, {number})});
}
