import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

/** Translucent waves along the bottom edge of the parent. */
export function Waves({color, height}) {
  return (
    <View aria-hidden style={[styles.container, {height}]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 60" preserveAspectRatio="none">
        <Path d="M0 34Q45 10 90 28T180 26T270 20T360 6V60H0Z" fill={color} fillOpacity={0.06} />
        <Path d="M0 48Q60 30 120 44T240 42T360 30V60H0Z" fill={color} fillOpacity={0.07} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none'},
});
