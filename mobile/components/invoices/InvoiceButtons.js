import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {sendInvoice} from '../../src/api/invoices';
import {useSave} from '../../src/hooks/useSave';
import {useShareInvoicePdf} from '../../src/hooks/useShareInvoicePdf';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Column} from '../layout/Flex';
import {announceSavedInvoice} from './announceSavedInvoice';
import {MarkPaidSheet} from './MarkPaidSheet';
import {RejectClaimSheet} from './RejectClaimSheet';

function SecondaryButton(props) {
  return <Button variant="tinted" isCompact {...props} />;
}

/** The next step for the status of `invoice`, above its other frequent actions. */
export function InvoiceButtons({invoice}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const {hasPermission} = useWorkspace();
  const shareInvoicePdf = useShareInvoicePdf();
  const save = useSave({request: sendInvoice, onSuccess: announceSavedInvoice});
  const isDraft = invoice.status === 'DRAFT';
  const canAnswerClaim = invoice.status === 'PAYMENT_CLAIMED' && hasPermission('manageBusiness');
  return (
    <Column gap={8}>
      {isDraft && (
        <Button
          label={t('send.action')}
          icon="send-outline"
          requiresNetwork
          isLoading={save.isPending}
          onPress={() => save.submit(invoice.id)}
        />
      )}
      {(invoice.status === 'SENT' || canAnswerClaim) && (
        <Button
          label={t(canAnswerClaim ? 'confirmClaim.title' : 'markPaid.title')}
          icon="check"
          requiresNetwork
          onPress={() => openSheet(MarkPaidSheet, {invoice})}
        />
      )}
      <ButtonRow>
        {isDraft && (
          <SecondaryButton
            label={t('editor.editTitle')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('EditDraft', {invoiceId: invoice.id})}
          />
        )}
        {canAnswerClaim && (
          <SecondaryButton
            label={t('rejectClaim.action')}
            icon="close"
            tone="error"
            requiresNetwork
            onPress={() => openSheet(RejectClaimSheet, {invoice})}
          />
        )}
        <SecondaryButton
          label={t('exportPdf')}
          icon="export-variant"
          onPress={() => shareInvoicePdf(invoice)}
        />
      </ButtonRow>
    </Column>
  );
}
