import {Pressable, StyleSheet, View} from 'react-native';

/** A pressable area that dims while pressed. Without `onPress` it is a plain view. */
export function Touchable({onPress, isDisabled = false, role = 'button', style, ...props}) {
  if (!onPress) {
    return <View style={style} {...props} />;
  }
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
