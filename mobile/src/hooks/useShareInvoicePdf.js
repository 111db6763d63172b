import {getLocalDate} from '@otterlane/domain/dates';
import {buildInvoiceDocument} from '@otterlane/domain/invoiceDocument';
import {renderInvoiceHtml} from '@otterlane/domain/invoiceHtml';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../services/ServicesContext';
import {displayToast} from '../stores/toastStore';

/** Returns `shareInvoicePdf(invoice)`, which needs no network and reports a failure in a toast. */
export function useShareInvoicePdf() {
  const {t} = useTranslation('payments');
  const {sharing} = useServices();
  const isSharing = useRef(false);

  return async function shareInvoicePdf(invoice) {
    // The native converter handles one document at a time, so a double tap is ignored.
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    try {
      const today = getLocalDate(new Date().toISOString(), invoice.issuer.timezone);
      const invoiceDocument = buildInvoiceDocument(invoice, today);
      const html = renderInvoiceHtml(invoiceDocument);
      await sharing.sharePdf({fileName: invoiceDocument.fileName, html});
    } catch {
      const action = {label: t('retry'), onPress: () => shareInvoicePdf(invoice)};
      displayToast({message: t('pdf.failed'), tone: 'error', action});
    } finally {
      isSharing.current = false;
    }
  };
}
