import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';

import {LIST_GUTTER} from '../src/theme';

export function FloatingAddButton({label, onPress}) {
  return (
    <FAB icon="plus" accessibilityLabel={label} onPress={() => onPress()} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: LIST_GUTTER, bottom: LIST_GUTTER, borderRadius: 28},
});
