import {View} from 'react-native';

/** Lays out children from left to right, centred vertically. */
export function Row({gap = 8, isWrapping, isFilling, style, ...props}) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  const rowStyle = {flexDirection: 'row', alignItems: 'center', flexWrap, gap};
  return <View style={[rowStyle, isFilling && {flex: 1}, style]} {...props} />;
}

/** Lays out children from top to bottom. `isFilling` takes the parent's remaining space. */
export function Column({gap = 0, isFilling, style, ...props}) {
  return <View style={[{gap}, isFilling && {flex: 1}, style]} {...props} />;
}
