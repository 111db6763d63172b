import {formatDate} from '@otterlane/domain/dateFormats';
import {formatMoney} from '@otterlane/domain/money';
import {useTranslation} from 'react-i18next';

import {Callout} from '../Callout';
import {SiblingSuggestion} from '../discounts/SiblingSuggestion';
import {InvoiceLines} from '../payments/InvoiceLines';
import {SheetBody} from '../sheets/SheetBody';
import {describePackageTerms} from './describePackage';

/**
 * Shows the invoice that a renewal would send, and any reason to wait. `discountSave` is a useSave
 * that sets the student's standing discount.
 */
export function RenewalPreviewSheet({preview, discountSave, ...sheetProps}) {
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
      {invoice.discountType === 'NONE' && (
        <SiblingSuggestion
          billing={preview}
          label={t('discounts:sibling.applyAlways')}
          requiresNetwork
          isLoading={discountSave.isPending}
          onApply={discountSave.submit}
        />
      )}
    </SheetBody>
  );
}
