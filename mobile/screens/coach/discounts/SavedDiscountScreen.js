import {savedDiscountSchema} from '@otterlane/domain/schemas/discounts';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {DiscountFields} from '../../../components/discounts/DiscountFields';
import {RemovableFormScreen} from '../../../components/form/RemovableFormScreen';
import {ToggleField} from '../../../components/form/ToggleField';
import {ListedRecordState} from '../../../components/layout/ListedRecordState';
import {
  createSavedDiscount,
  deleteSavedDiscount,
  getSavedDiscountsQuery,
  updateSavedDiscount,
} from '../../../src/api/discounts';
import {BLANK_DISCOUNT} from '../../../src/forms/invoiceForm';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useEditForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function SavedDiscountForm({discount}) {
  const {t} = useTranslation('discounts');
  const {business} = useWorkspace();
  const isInUse = discount?.studentCount > 0;
  const form = useEditForm(savedDiscountSchema, {
    ...BLANK_DISCOUNT,
    isSiblingDiscount: false,
    ...discount,
    updateStandingDiscounts: isInUse,
  });
  const saveDiscount = (input, options) =>
    discount
      ? updateSavedDiscount(discount.id, input, options)
      : createSavedDiscount(business.id, input, options);
  const removal = discount && {
    id: discount.id,
    request: deleteSavedDiscount,
    question: t('saved.removal', {returnObjects: true}),
  };
  return (
    <RemovableFormScreen
      form={form}
      request={saveDiscount}
      removal={removal}
      submitLabel={t('submit')}
    >
      <DiscountFields />
      <ToggleField
        name="isSiblingDiscount"
        icon="account-multiple-outline"
        title={t('sibling.toggle')}
        detail={t('sibling.toggleDetail')}
      />
      {isInUse && (
        <ToggleField
          name="updateStandingDiscounts"
          icon="repeat"
          title={t('saved.updateStudents', {count: discount.studentCount})}
          detail={t('saved.updateStudentsDetail')}
        />
      )}
      {discount && <Callout message={t('saved.invoicesUnchanged')} />}
    </RemovableFormScreen>
  );
}

export function SavedDiscountScreen({route}) {
  const discountsQuery = usePagedQuery(getSavedDiscountsQuery(useWorkspace().business.id));
  return (
    <ListedRecordState query={discountsQuery} id={route.params.discountId}>
      {discount => <SavedDiscountForm discount={discount} />}
    </ListedRecordState>
  );
}
