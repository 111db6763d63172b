import {StyleSheet, View} from 'react-native';

/** Two fields side by side, the first one wider. They stack on a narrow phone. */
export function FieldPair({children: [wideField, narrowField]}) {
  return (
    <View style={styles.pair}>
      <View style={styles.wideCell}>{wideField}</View>
      <View style={styles.narrowCell}>{narrowField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 18},
  wideCell: {flexGrow: 3, flexBasis: 196},
  narrowCell: {flexGrow: 2, flexBasis: 129},
});
