import {formatDate} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {formatMoney} from '@otterlane/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getInvoicesQuery} from '../../src/api/invoices';
import {getStudentBillingQuery} from '../../src/api/sales';
import {useApiQuery, usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {describeDiscount, describeDiscountEnd} from '../discounts/describeDiscount';
import {QueryState} from '../layout/QueryState';
import {InvoiceStatusChip} from '../payments/InvoiceStatusChip';
import {PreviewGroup} from '../PreviewGroup';

function InvoiceItem({invoice}) {
  const navigation = useNavigation();
  const {number, totalCents, sentAt, issuer} = invoice;
  return (
    <DetailItem
      icon="receipt-text-outline"
      label={number}
      title={formatMoney(totalCents)}
      detail={sentAt && formatDate(getLocalDate(sentAt, issuer.timezone))}
      trailing={<InvoiceStatusChip invoice={invoice} />}
      onPress={() => navigation.navigate('Invoice', {invoiceId: invoice.id})}
    />
  );
}

/** A student's latest invoices and standing discount. */
export function StudentBillingGroups({student}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const {business, today} = useWorkspace();
  const studentId = student.id;
  const invoicesQuery = usePagedQuery(getInvoicesQuery(business.id, {studentId}));
  const billingQuery = useApiQuery(getStudentBillingQuery(studentId));
  return (
    <>
      <PreviewGroup
        title={t('tabs.invoices')}
        query={invoicesQuery}
        renderItem={invoice => <InvoiceItem invoice={invoice} />}
        emptyIcon="receipt-text-outline"
        emptyMessage={t('empty.ALL.title')}
        onSeeAll={() => navigation.navigate('StudentInvoices', {studentId})}
      />
      {!student.archived && (
        <DetailGroup>
          <QueryState query={billingQuery}>
            {({standingDiscount}) => (
              <DetailItem
                icon="tag-outline"
                label={t('discounts:standing.title')}
                title={standingDiscount ? describeDiscount(standingDiscount) : t('none')}
                detail={standingDiscount && describeDiscountEnd(standingDiscount, today)}
                onPress={() => navigation.navigate('StandingDiscount', {studentId})}
              />
            )}
          </QueryState>
          <DetailItem
            icon="receipt-text-plus-outline"
            title={t('editor.newTitle')}
            onPress={() => navigation.navigate('NewInvoice', {studentId})}
          />
        </DetailGroup>
      )}
    </>
  );
}
