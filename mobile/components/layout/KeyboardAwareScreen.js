import {useHeaderHeight} from '@react-navigation/elements';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';

import {FORM_GUTTER} from '../../src/theme';
import {FooterBar} from './FooterBar';
import {GutterContext} from './GutterContext';

/** Scrolling content above a fixed `footer`, both of which stay above the keyboard. */
export function KeyboardAwareScreen({footer, children}) {
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      <GutterContext value={FORM_GUTTER}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <FooterBar>{footer}</FooterBar>}
      </GutterContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: 18, padding: FORM_GUTTER},
});
