import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {FooterBar} from '../../components/layout/FooterBar';
import {QueryState} from '../../components/layout/QueryState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {ClaimPaymentButton} from '../../components/payments/ClaimPaymentButton';
import {InvoiceLines} from '../../components/payments/InvoiceLines';
import {InvoiceSummary} from '../../components/payments/InvoiceSummary';
import {PaymentStateCallout} from '../../components/payments/PaymentStateCallout';
import {PayNowCard} from '../../components/payments/PayNowCard';
import {getFamilyInvoiceQuery} from '../../src/api/familyInvoices';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useShareInvoicePdf} from '../../src/hooks/useShareInvoicePdf';

export function ParentInvoiceScreen({route}) {
  const {t} = useTranslation('payments');
  const invoiceQuery = useApiQuery(getFamilyInvoiceQuery(route.params.invoiceId));
  const shareInvoicePdf = useShareInvoicePdf();
  return (
    <QueryState query={invoiceQuery}>
      {invoice => (
        <>
          <ScrollScreen>
            <InvoiceSummary invoice={invoice} />
            <PaymentStateCallout invoice={invoice} />
            <PayNowCard invoice={invoice} />
            <InvoiceLines invoice={invoice} />
          </ScrollScreen>
          <FooterBar>
            <ButtonRow>
              <Button
                label={t('pdf.export')}
                icon="export-variant"
                variant="tinted"
                isCompact
                onPress={() => shareInvoicePdf(invoice)}
              />
              {invoice.status === 'SENT' && <ClaimPaymentButton invoice={invoice} />}
            </ButtonRow>
          </FooterBar>
        </>
      )}
    </QueryState>
  );
}
