import {standingDiscountSchema} from '@otterlane/domain/schemas/discounts';
import {useTranslation} from 'react-i18next';

import {DiscountFields} from '../../../components/discounts/DiscountFields';
import {SavedDiscountChips} from '../../../components/discounts/SavedDiscountChips';
import {DateField} from '../../../components/form/DateTimeFields';
import {RemovableFormScreen} from '../../../components/form/RemovableFormScreen';
import {QueryState} from '../../../components/layout/QueryState';
import {ListRow} from '../../../components/ListRow';
import {Monogram} from '../../../components/Monogram';
import {deleteStandingDiscount, setStandingDiscount} from '../../../src/api/discounts';
import {getStudentBillingQuery} from '../../../src/api/sales';
import {BLANK_DISCOUNT} from '../../../src/forms/invoiceForm';
import {useApiQuery} from '../../../src/hooks/useApiQuery';
import {useEditForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function StandingDiscountForm({billing: {studentId, studentName, standingDiscount}}) {
  const {t} = useTranslation('discounts');
  const {today} = useWorkspace();
  const form = useEditForm(
    standingDiscountSchema,
    standingDiscount ?? {...BLANK_DISCOUNT, endsOn: null},
  );
  const removal = standingDiscount && {
    id: studentId,
    request: deleteStandingDiscount,
    question: t('standing.removal', {returnObjects: true}),
  };
  return (
    <RemovableFormScreen
      form={form}
      request={(input, options) => setStandingDiscount(studentId, input, options)}
      removal={removal}
      submitLabel={t('submit')}
    >
      <ListRow
        leading={<Monogram name={studentName} />}
        title={studentName}
        detail={t('standing.effect')}
      />
      <SavedDiscountChips />
      <DiscountFields />
      <DateField
        name="endsOn"
        label={t('standing.endsOn')}
        placeholder={t('standing.noEnd')}
        minimumDate={today}
        isClearable
      />
    </RemovableFormScreen>
  );
}

export function StandingDiscountScreen({route}) {
  const billingQuery = useApiQuery(getStudentBillingQuery(route.params.studentId));
  return (
    <QueryState query={billingQuery}>
      {billing => <StandingDiscountForm billing={billing} />}
    </QueryState>
  );
}
