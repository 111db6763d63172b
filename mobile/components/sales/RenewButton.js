import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getStudentBillingQuery} from '../../src/api/sales';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {RenewSheet} from './RenewSheet';

/** Renders nothing until the student has a sale to repeat. */
export function RenewButton({studentId, style}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const billing = useApiQuery(getStudentBillingQuery(studentId)).data;
  if (!billing?.renewal.invoice) {
    return null;
  }
  const {isDue, pendingInvoiceId} = billing.renewal;

  function openRenewal() {
    if (pendingInvoiceId) {
      navigation.navigate('Invoice', {invoiceId: pendingInvoiceId});
    } else {
      openSheet(RenewSheet, {billing});
    }
  }

  return (
    <Button
      label={t('renew.action')}
      icon="autorenew"
      variant={isDue ? 'filled' : 'tinted'}
      isCompact
      style={style}
      onPress={openRenewal}
    />
  );
}
