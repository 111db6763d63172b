import {formatDate} from '@otterlane/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {describePackageTerms} from '../sales/describePackage';

function SoldPackageItem({invoice: {status, packageTerms, creditPackage}}) {
  const {t} = useTranslation('invoices');
  const props = {icon: 'ticket-outline', label: t('sales:package')};
  if (!creditPackage) {
    const detail = t(status === 'DRAFT' ? 'detail.packagePending' : 'detail.packageRemoved');
    return <DetailItem {...props} title={describePackageTerms(packageTerms)} detail={detail} />;
  }
  const {lessonsBought, lessonsUsed, expiresOn} = creditPackage;
  return (
    <DetailItem
      {...props}
      title={t('detail.packageUsage', {count: lessonsBought, lessonsUsed})}
      detail={
        expiresOn
          ? t('students:package.expires', {date: formatDate(expiresOn)})
          : t('students:package.noExpiry')
      }
    />
  );
}

export function InvoiceDetails({invoice}) {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const canViewStudent = useWorkspace().hasPermission('viewStudents');
  const {studentId, studentName, paymentMethod, paymentRef, replacesNumber} = invoice;
  return (
    <DetailGroup title={t('detail.group')}>
      <DetailItem
        icon="account-outline"
        label={t('editor.student')}
        title={studentName}
        onPress={canViewStudent && (() => navigation.navigate('Student', {studentId}))}
      />
      {invoice.packageTerms && <SoldPackageItem invoice={invoice} />}
      {paymentMethod && (
        <DetailItem
          icon="cash-check"
          tone="success"
          label={t('payment.method')}
          title={t(`method.${paymentMethod}`)}
          detail={paymentRef}
        />
      )}
      {replacesNumber && (
        <DetailItem
          icon="file-replace-outline"
          label={t('detail.replaces')}
          title={replacesNumber}
        />
      )}
    </DetailGroup>
  );
}
