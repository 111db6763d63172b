import {createStylesHook} from '../../src/theme';
import {Row} from '../layout/Flex';

/** The bordered box around a text input or a picked value. */
export function FieldBox({isFocused, hasError, children}) {
  const styles = useStyles();
  return (
    <Row gap={0} style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    minHeight: 52,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
