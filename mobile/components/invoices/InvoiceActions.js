import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {copyInvoice, deleteDraft, resendInvoice, undoPayment} from '../../src/api/invoices';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {confirmAction} from '../sheets/confirmAction';
import {VoidInvoiceSheet} from './VoidInvoiceSheet';

/** `textKey` leads to the `action` and `done` strings, and a confirmation's `title` and `message`. */
function RequestItem({invoice, textKey, request, onSuccess, needsConfirmation, icon, tone}) {
  const {t} = useTranslation('invoices', {keyPrefix: textKey});
  const save = useSave({request, successMessage: t('done'), onSuccess});

  function askConfirmation() {
    return confirmAction({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
      tone,
    });
  }

  async function submitRequest() {
    if (!needsConfirmation || (await askConfirmation())) {
      save.submit(invoice.id);
    }
  }

  return (
    <DetailItem
      icon={icon}
      tone={tone}
      title={t('action')}
      requiresNetwork
      isDisabled={save.isPending}
      onPress={submitRequest}
    />
  );
}

export function InvoiceActions({invoice}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const {hasPermission} = useWorkspace();
  const isIssued = invoice.status !== 'DRAFT' && invoice.status !== 'VOID';
  const hasPayment = invoice.paymentMethod !== null;
  // Voiding or undoing would overrule a parent's claim, which only the Owner can answer.
  const canReverse = invoice.claimedAt === null || hasPermission('manageBusiness');
  return (
    <DetailGroup>
      {isIssued && invoice.hasParent && (
        <RequestItem
          invoice={invoice}
          textKey="resend"
          icon="email-fast-outline"
          request={resendInvoice}
          needsConfirmation
        />
      )}
      <RequestItem
        invoice={invoice}
        textKey="copy"
        icon="content-copy"
        request={copyInvoice}
        onSuccess={draft => navigation.push('Invoice', {invoiceId: draft.id})}
      />
      {hasPayment && canReverse && (
        <RequestItem
          invoice={invoice}
          textKey="undoPayment"
          icon="undo"
          tone="error"
          request={undoPayment}
          needsConfirmation
        />
      )}
      {isIssued && !hasPayment && canReverse && (
        <DetailItem
          icon="cancel"
          tone="error"
          title={t('void.submit')}
          requiresNetwork
          onPress={() => openSheet(VoidInvoiceSheet, {invoice})}
        />
      )}
      {invoice.status === 'DRAFT' && (
        <RequestItem
          invoice={invoice}
          textKey="deleteDraft"
          icon="trash-can-outline"
          tone="error"
          request={deleteDraft}
          onSuccess={navigation.goBack}
          needsConfirmation
        />
      )}
    </DetailGroup>
  );
}
