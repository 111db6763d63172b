import {useState} from 'react';
import {TextInput} from 'react-native';

import {createStylesHook, FONT_VARIANT, FONTS, useAppTheme} from '../../src/theme';
import {Icon} from '../Icon';
import {FieldBox} from './FieldBox';

/** A text input that is not tied to a form. Other props go to TextInput. */
export function TextBox({icon, trailing, hasError, onBlur, ...props}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      {icon && <Icon name={icon} tone={isFocused ? 'primary' : 'secondaryText'} />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        // iOS scrolls a form to a multiline input only if the input does not scroll itself.
        scrollEnabled={!props.multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </FieldBox>
  );
}

const useStyles = createStylesHook(colors => ({
  // The box's border shows focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 0,
    paddingRight: 14,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
    fontVariant: FONT_VARIANT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: {paddingLeft: 10},
  multiline: {minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top'},
}));
