import {formatMoney} from '@otterlane/domain/money';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSave} from '../../src/hooks/useSave';
import {SubmitButton} from '../form/SubmitButton';
import {SheetBody} from '../sheets/SheetBody';

/**
 * A sheet that submits `form` to `request(invoiceId, input, options)`. `textKey` leads to its
 * `title`, `message`, `submit` and `done` strings.
 */
export function InvoiceFormSheet({invoice, form, request, textKey, tone, onClose, children}) {
  const {t} = useTranslation('invoices', {keyPrefix: textKey});
  const {number, studentName: name} = invoice;
  const values = {number, name, total: formatMoney(invoice.totalCents)};
  const save = useSave({
    form,
    request: (input, options) => request(invoice.id, input, options),
    successMessage: t('done', values),
    onSuccess: onClose,
  });
  return (
    <FormProvider {...form}>
      <SheetBody
        title={t('title', values)}
        message={t('message', values)}
        footer={<SubmitButton label={t('submit')} tone={tone} save={save} />}
        onClose={onClose}
      >
        {children}
      </SheetBody>
    </FormProvider>
  );
}
