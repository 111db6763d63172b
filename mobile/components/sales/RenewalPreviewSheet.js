import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {Callout} from '../Callout';
import {InvoiceLines} from '../payments/InvoiceLines';
import {SheetBody} from '../sheets/SheetBody';
import {describePackageTerms} from './describePackage';

/** For openSheet. Shows the invoice that a renewal would send, and any reason to wait. */
export function RenewalPreviewSheet({preview, children, ...sheetProps}) {
  const {t} = useTranslation('sales');
  const {studentName: name, invoice, isDue, remainingCredits, unpaidCents, hasParent} = preview;
  const warnings = [
    !isDue && t('renew.notDue', {count: remainingCredits}),
    unpaidCents > 0 && t('renew.unpaid', {amount: formatMoney(unpaidCents)}),
    !hasParent && t('invoices:noParent'),
  ].filter(Boolean);
  const terms = describePackageTerms(invoice.packageTerms);
  return (
    <SheetBody
      title={t('renew.title', {name})}
      message={t('renew.message', {terms, dueDate: formatDate(invoice.dueDate)})}
      {...sheetProps}
    >
      {warnings.length > 0 && (
        <Callout icon="alert-outline" tone="warning" message={warnings.join('\n')} />
      )}
      <InvoiceLines invoice={invoice} />
      {children}
    </SheetBody>
  );
}
