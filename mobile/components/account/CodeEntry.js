import {SIGN_IN_CODE_LENGTH} from '@otterlane/domain/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {Row} from '../layout/Flex';

/** One box per digit, under a single transparent input so that paste and autofill work. */
export function CodeEntry({code, hasError, onChange}) {
  const {t} = useTranslation('account');
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (unused, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <AppText variant="hero" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  activeBox: {borderWidth: 2, borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
