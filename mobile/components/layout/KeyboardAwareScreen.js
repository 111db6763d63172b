import {useHeaderHeight} from '@react-navigation/elements';
import {KeyboardAvoidingView, ScrollView} from 'react-native';

import {createStylesHook, FORM_GUTTER} from '../../src/theme';
import {Column} from './Flex';

/** Scrolling content above a fixed `footer`, both of which stay above the keyboard. */
export function KeyboardAwareScreen({footer, children}) {
  const styles = useStyles();
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && (
        <Column gap={8} style={styles.footer}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: 18, padding: FORM_GUTTER},
  footer: {
    paddingHorizontal: FORM_GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
