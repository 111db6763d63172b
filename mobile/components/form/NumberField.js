import {useController} from 'react-hook-form';

import {ChoiceChips} from '../ChoiceChips';
import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';

// Other text stays as typed, so that the schema reports it.
function parseWholeNumber(text) {
  if (text.trim() === '') {
    return null;
  }
  return /^\s*\d{1,9}\s*$/.test(text) ? Number(text) : text;
}

/** A whole number, or null when empty. `presets` are `{value, label}` choices under the input. */
export function NumberField({name, label, hint, presets, ...props}) {
  const {field, fieldState} = useController({name});
  const chips = presets && (
    <ChoiceChips options={presets} value={field.value} onChange={field.onChange} isScrolling />
  );
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} chips={chips}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        inputMode="numeric"
        value={String(field.value ?? '')}
        onChangeText={text => field.onChange(parseWholeNumber(text))}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...props}
      />
    </FieldFrame>
  );
}
