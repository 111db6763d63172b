import {addDays} from '@otterlane/domain/dates';
import {getDefaultDiscount, NO_DISCOUNT} from '@otterlane/domain/discounts';
import {createInvoiceSchema} from '@otterlane/domain/schemas/invoices';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getStudentBillingQuery} from '../../src/api/sales';
import {isOneOffDiscount} from '../../src/forms/invoiceForm';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useDiscountPrefill} from '../../src/hooks/useDiscountPrefill';
import {useSave} from '../../src/hooks/useSave';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DateField} from '../form/DateTimeFields';
import {FormScreen} from '../form/FormScreen';
import {TopBarAction} from '../layout/TopBarAction';
import {PackageSaleFields} from '../sales/PackageSaleFields';
import {announceSavedInvoice} from './announceSavedInvoice';
import {InvoiceDiscountSection} from './InvoiceDiscountSection';
import {InvoiceItemFields} from './InvoiceItemFields';
import {InvoiceStudentField} from './InvoiceStudentField';
import {InvoiceTotalsBar} from './InvoiceTotalsBar';

const PAYMENT_TERM_PRESETS = [0, 7, 14, 30];

/** `draft` is the stored invoice, when the form edits one. `request` is for useSave. */
export function InvoiceForm({initialValues, draft, request, onSaved}) {
  const {t} = useTranslation('invoices');
  const {today} = useWorkspace();
  const form = useSchemaForm(createInvoiceSchema, initialValues);
  const studentId = useWatch({control: form.control, name: 'studentId'});
  const billingQuery = useApiQuery(getStudentBillingQuery(studentId), {
    enabled: studentId !== null,
  });
  const defaultDiscount = getDefaultDiscount(billingQuery.data?.standingDiscount, today);
  const hasPackage = initialValues.packageTerms !== null;
  const keptPackage = draft?.creditPackage;

  // A draft keeps the discount that it was saved with, even when that is none.
  useDiscountPrefill(form, studentId === draft?.studentId ? NO_DISCOUNT : defaultDiscount);

  const save = useSave({
    form,
    request,
    onSuccess: invoice => {
      announceSavedInvoice(invoice);
      onSaved(invoice);
    },
  });

  function submitInvoice(input, {sendNow}) {
    // The toggle keeps its value while it is hidden.
    const saveAsStandingDiscount =
      input.saveAsStandingDiscount && isOneOffDiscount(input, defaultDiscount);
    if (!save.isPending) {
      save.submit({...input, saveAsStandingDiscount, sendNow});
    }
  }

  return (
    <FormScreen
      form={form}
      save={save}
      footer={<InvoiceTotalsBar />}
      submitLabel={t('send.action')}
      onSubmit={input => submitInvoice(input, {sendNow: true})}
    >
      <TopBarAction
        label={t('editor.saveDraft')}
        onPress={form.handleSubmit(input => submitInvoice(input, {sendNow: false}))}
      />
      <InvoiceStudentField billing={billingQuery.data} isLocked={Boolean(keptPackage)} />
      {hasPackage && <PackageSaleFields keptPackage={keptPackage} />}
      <InvoiceItemFields hasPackage={hasPackage} />
      <InvoiceDiscountSection billingQuery={billingQuery} />
      <DateField
        name="dueDate"
        label={t('editor.dueDate')}
        minimumDate={today}
        presets={PAYMENT_TERM_PRESETS.map(count => ({
          value: addDays(today, count),
          label: t('editor.dueIn', {count}),
        }))}
      />
    </FormScreen>
  );
}
