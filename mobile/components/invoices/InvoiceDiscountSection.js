import {getDefaultDiscount, hasDiscountEnded, isSameDiscount} from '@otterlane/domain/discounts';
import {formatMoney} from '@otterlane/domain/money';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fillFields} from '../../src/forms/fillFields';
import {estimateTotals, isOneOffDiscount} from '../../src/forms/invoiceForm';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';
import {CalloutButton} from '../discounts/CalloutButton';
import {describeDiscount, describeDiscountEnd} from '../discounts/describeDiscount';
import {DiscountFields} from '../discounts/DiscountFields';
import {SavedDiscountChips} from '../discounts/SavedDiscountChips';
import {SiblingSuggestion} from '../discounts/SiblingSuggestion';
import {ToggleField} from '../form/ToggleField';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {QueryPlaceholder} from '../layout/QueryState';

function StandingDiscountNote({standingDiscount, values, onApply}) {
  const {t} = useTranslation('discounts');
  const {today} = useWorkspace();
  const message = `${describeDiscount(standingDiscount)}\n${describeDiscountEnd(standingDiscount, today)}`;
  if (hasDiscountEnded(standingDiscount, today)) {
    return <Callout icon="tag-off-outline" title={t('note.ended')} message={message} />;
  }
  if (isSameDiscount(values, standingDiscount)) {
    return (
      <Callout
        icon="tag-check-outline"
        tone="success"
        title={t('note.applied')}
        message={message}
      />
    );
  }
  return (
    <Callout icon="tag-off-outline" title={t('note.removed')} message={message}>
      <CalloutButton label={t('note.restore')} onPress={onApply} />
    </Callout>
  );
}

/** `billingQuery` is disabled until the form has a student. */
export function InvoiceDiscountSection({billingQuery}) {
  const {t} = useTranslation('discounts');
  const form = useFormContext();
  const values = useWatch();
  const billing = billingQuery.data;
  const defaultDiscount = getDefaultDiscount(billing?.standingDiscount, useWorkspace().today);
  const {subtotalCents} = estimateTotals(values);
  const isCapped =
    values.discountType === 'FIXED' && subtotalCents > 0 && values.discountValue > subtotalCents;
  const hasNoDiscount = values.discountType === 'NONE' && defaultDiscount.discountType === 'NONE';
  const capNote = (
    <Callout
      icon="alert-outline"
      tone="warning"
      message={t('capped', {subtotal: formatMoney(subtotalCents)})}
    />
  );
  return (
    <Column gap={12}>
      <GroupHeading title={t('title')} />
      {billingQuery.isEnabled && !billing && <QueryPlaceholder query={billingQuery} />}
      {billing?.standingDiscount && (
        <StandingDiscountNote
          standingDiscount={billing.standingDiscount}
          values={values}
          onApply={() => fillFields(form, defaultDiscount)}
        />
      )}
      {billing && hasNoDiscount && (
        <SiblingSuggestion
          billing={billing}
          label={t('sibling.apply')}
          onApply={discount => fillFields(form, discount)}
        />
      )}
      <SavedDiscountChips />
      <DiscountFields isOptional valueNote={isCapped && capNote} />
      {billing && isOneOffDiscount(values, defaultDiscount) && (
        <ToggleField
          name="saveAsStandingDiscount"
          icon="repeat"
          title={t('standing.keep')}
          detail={t('standing.keepDetail', {name: billing.studentName})}
        />
      )}
    </Column>
  );
}
