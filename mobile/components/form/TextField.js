import {useController} from 'react-hook-form';

import {ChoiceChips} from '../ChoiceChips';
import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';

/** `suggestions` are texts that one tap fills in. Other props go to TextInput. */
export function TextField({name, label, hint, suggestions = [], ...props}) {
  const {field, fieldState} = useController({name});
  const options = suggestions.map(text => ({value: text, label: text}));
  const chips = options.length > 0 && (
    <ChoiceChips options={options} value={field.value} onChange={field.onChange} isScrolling />
  );
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} chips={chips}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...props}
      />
    </FieldFrame>
  );
}

export function EmailField(props) {
  return (
    <TextField
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
