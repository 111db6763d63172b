import {StyleSheet} from 'react-native';

import {Button} from '../Button';

export function CalloutButton(props) {
  return <Button isCompact style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginTop: 6, paddingHorizontal: 16},
});
