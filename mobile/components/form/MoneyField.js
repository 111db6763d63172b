import {formatDecimalAmount, parseCents} from '@otterlane/domain/money';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';

// In a region that writes 12,50, the decimal keypad of iOS has a comma and no point.
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d{0,2})$/;

// Text that is not an amount stays as typed, so that the schema reports it.
function parseAmount(text) {
  if (text.trim() === '') {
    return null;
  }
  return parseCents(text.replace(DECIMAL_COMMA_PATTERN, '$1.$2')) ?? text;
}

function formatAmount(value) {
  return typeof value === 'number' ? formatDecimalAmount(value) : (value ?? '');
}

/** Dollars on screen. The value is cents, or null when empty. */
export function MoneyField({name, label, hint, ...props}) {
  const {t} = useTranslation('invoices');
  const {field, fieldState} = useController({name});
  const [typedText, setTypedText] = useState('');
  const isMalformed = fieldState.invalid && typeof field.value === 'string';

  function changeText(text) {
    setTypedText(text);
    field.onChange(parseAmount(text));
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={isMalformed ? {message: t('validation.AMOUNT')} : fieldState.error}
    >
      <TextBox
        ref={field.ref}
        aria-label={label}
        icon="currency-usd"
        inputMode="decimal"
        placeholder={formatDecimalAmount(0)}
        value={parseAmount(typedText) === field.value ? typedText : formatAmount(field.value)}
        onChangeText={changeText}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...props}
      />
    </FieldFrame>
  );
}
