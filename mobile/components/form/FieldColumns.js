import {Children} from 'react';
import {StyleSheet} from 'react-native';

import {Column, Row} from '../layout/Flex';

/** Short fields in equal columns. Unlike FieldPair, they stay side by side on a narrow phone. */
export function FieldColumns({children}) {
  return (
    <Row gap={10} style={styles.row}>
      {Children.map(children, child => (
        <Column isFilling>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});
