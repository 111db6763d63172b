import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Card} from './Card';
import {Row} from './layout/Flex';

/** A row of equal tiles. Each of `stats` is `{label, value, tone?, onPress?}`. */
export function StatTiles({stats}) {
  return (
    <Row gap={10} style={styles.row}>
      {stats.map(({label, value, tone, onPress}) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          style={styles.tile}
        >
          <AppText variant="headline" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" tone="secondaryText" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: 12,
  },
});
