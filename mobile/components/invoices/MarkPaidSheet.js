import {addDays, getLocalDate} from '@otterlane/domain/dates';
import {markPaidSchema, PAYMENT_METHODS} from '@otterlane/domain/schemas/invoices';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {markInvoicePaid} from '../../src/api/invoices';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {ChoiceChips} from '../ChoiceChips';
import {DateField} from '../form/DateTimeFields';
import {FieldFrame} from '../form/FieldFrame';
import {TextField} from '../form/TextField';
import {InvoiceFormSheet} from './InvoiceFormSheet';

/** Records a payment. On a claimed invoice, that confirms the claim. */
export function MarkPaidSheet({invoice, onClose}) {
  const {t} = useTranslation('invoices');
  const {business, today} = useWorkspace();
  const {claimedAt} = invoice;
  const form = useSchemaForm(markPaidSchema, {
    paymentMethod: 'PAYNOW',
    paymentRef: '',
    receivedOn: claimedAt ? getLocalDate(claimedAt, business.timezone) : today,
  });
  const {field: methodField} = useController({control: form.control, name: 'paymentMethod'});
  return (
    <InvoiceFormSheet
      invoice={invoice}
      form={form}
      request={markInvoicePaid}
      textKey={claimedAt ? 'confirmClaim' : 'markPaid'}
      onClose={onClose}
    >
      <FieldFrame label={t('payment.method')}>
        <ChoiceChips
          options={PAYMENT_METHODS.map(value => ({value, label: t(`method.${value}`)}))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </FieldFrame>
      <TextField
        name="paymentRef"
        label={t('payment.reference')}
        placeholder={t('optional')}
        icon="pound"
        autoCorrect={false}
      />
      <DateField
        name="receivedOn"
        label={t('payment.receivedOn')}
        presets={[
          {value: today, label: t('today')},
          {value: addDays(today, -1), label: t('payment.yesterday')},
        ]}
      />
    </InvoiceFormSheet>
  );
}
