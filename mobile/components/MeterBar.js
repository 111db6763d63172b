import {View} from 'react-native';

import {createStylesHook, useAppTheme} from '../src/theme';

export function MeterBar({value, maximum, label, tone = 'primary'}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const fillStyle = {width: `${(100 * value) / maximum}%`, backgroundColor: colors[tone]};
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={value}
      aria-valuemin={0}
      aria-valuemax={maximum}
      style={styles.track}
    >
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {height: 8, borderRadius: 4, backgroundColor: colors.border, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: 4},
}));
