import {rejectClaimSchema} from '@otterlane/domain/schemas/invoices';
import {useTranslation} from 'react-i18next';

import {rejectClaim} from '../../src/api/invoices';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {TextField} from '../form/TextField';
import {InvoiceFormSheet} from './InvoiceFormSheet';

export function RejectClaimSheet(props) {
  const {t} = useTranslation('invoices');
  const form = useSchemaForm(rejectClaimSchema, {reason: ''});
  return (
    <InvoiceFormSheet
      form={form}
      request={rejectClaim}
      textKey="rejectClaim"
      tone="error"
      {...props}
    >
      <TextField
        name="reason"
        label={t('rejectClaim.reason')}
        icon="message-text-outline"
        suggestions={t('rejectClaim.quickReasons', {returnObjects: true})}
      />
    </InvoiceFormSheet>
  );
}
