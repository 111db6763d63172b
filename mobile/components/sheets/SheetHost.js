import {useEffect, useRef} from 'react';
import {BackHandler, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import {useSheetStore} from '../../src/stores/sheetStore';
import {createStylesHook} from '../../src/theme';

function VisibleSheet({sheet: {Content, props, resolveSheet}}) {
  const styles = useStyles();
  const sheetRef = useRef(null);
  // ActionSheet drops a falsy result, so the result does not pass through it.
  const resultRef = useRef(undefined);

  useEffect(() => sheetRef.current.show(), []);

  // ActionSheet adds a back listener on every layout and removes only the last, and none when it is
  // unmounted while open. With closeOnPressBack, those left over would consume later presses.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.hide();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function closeSheet(result) {
    resultRef.current = result;
    sheetRef.current?.hide();
  }

  return (
    // iOS cannot present a picker or share sheet while a modal is closing, so this is not a modal.
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      closeOnPressBack={false}
      backdropProps={{'aria-hidden': true}}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={() => resolveSheet(resultRef.current)}
    >
      <Content {...props} onClose={closeSheet} />
    </ActionSheet>
  );
}

/** Shows the sheet of openSheet over `children`, which screen readers skip meanwhile. */
export function SheetHost({children}) {
  const styles = useStyles();
  const sheet = useSheetStore(state => state.sheet);
  return (
    <>
      {/* In a collapsable view, each change of aria-hidden reparents the native children. */}
      <View collapsable={false} aria-hidden={sheet !== null} style={styles.screens}>
        {children}
      </View>
      {sheet && <VisibleSheet key={sheet.id} sheet={sheet} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  screens: {flex: 1, backgroundColor: colors.background},
  // In the dark theme, only the border separates the sheet from the dimmed screen.
  sheet: {
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
  },
  handle: {width: 40, height: 5, marginTop: 10, backgroundColor: colors.border},
}));
