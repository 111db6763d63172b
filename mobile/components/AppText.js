import {Text} from 'react-native';

import {FONT_VARIANT, TEXT_VARIANTS, useAppTheme} from '../src/theme';

/** `variant` is a key of TEXT_VARIANTS. `tone`, here and in other components, names a theme color. */
export function AppText({variant = 'body', tone = 'text', isCentered, isStruck, style, ...props}) {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_VARIANTS[variant],
        {color: colors[tone], flexShrink: 1, fontVariant: FONT_VARIANT},
        isCentered && {textAlign: 'center'},
        isStruck && {textDecorationLine: 'line-through'},
        style,
      ]}
      {...props}
    />
  );
}
