import {useImperativeHandle} from 'react';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';

/**
 * Replaces the ScrollView of react-native-actions-sheet, which passes `simultaneousHandlers` to the
 * ScrollView of Gesture Handler 3. Only LegacyScrollView reads that prop, and without it the sheet's
 * pan gesture cancels scrolling on a phone.
 */
export function SheetScrollView({ref, onScroll, onLayout, ...props}) {
  const handlers = useScrollHandlers();
  useImperativeHandle(ref, () => handlers.ref.current);

  function handleScroll(event) {
    handlers.onScroll(event);
    onScroll?.(event);
  }

  function handleLayout(event) {
    handlers.onLayout();
    onLayout?.(event);
  }

  return (
    <LegacyScrollView
      {...props}
      {...handlers}
      bounces={false}
      onScroll={handleScroll}
      onLayout={handleLayout}
    />
  );
}
