import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from './layout/Flex';

/** Shares the width among its buttons, and wraps those that do not fit. */
export function ButtonRow({children}) {
  return (
    <Row isWrapping>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1, maxWidth: '100%'}});
