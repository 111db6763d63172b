import {voidInvoiceSchema} from '@otterlane/domain/schemas/invoices';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {voidInvoice} from '../../src/api/invoices';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {Callout} from '../Callout';
import {ToggleField} from '../form/ToggleField';
import {InvoiceFormSheet} from './InvoiceFormSheet';

export function VoidInvoiceSheet({invoice, onClose}) {
  const {t} = useTranslation('invoices');
  const {status, creditPackage} = invoice;
  const form = useSchemaForm(voidInvoiceSchema, {keepPackage: false});
  const keepPackage = useWatch({control: form.control, name: 'keepPackage'});
  return (
    <InvoiceFormSheet
      invoice={invoice}
      form={form}
      request={voidInvoice}
      textKey="void"
      tone="error"
      onClose={onClose}
    >
      {status === 'PAYMENT_CLAIMED' && (
        <Callout icon="alert-outline" tone="warning" message={t('void.claimed')} />
      )}
      {creditPackage && (
        <ToggleField
          name="keepPackage"
          icon="ticket-outline"
          title={t('void.keepPackage', {count: creditPackage.lessonsBought})}
          detail={
            keepPackage
              ? t('void.packageKept')
              : t('void.packageRemoved', {count: creditPackage.lessonsUsed})
          }
        />
      )}
    </InvoiceFormSheet>
  );
}
