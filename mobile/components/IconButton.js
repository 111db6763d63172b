import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../src/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, tone = 'text', size = 24, children, ...props}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} tone={tone} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
