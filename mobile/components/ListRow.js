import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column} from './layout/Flex';

/** A row of a long list. `children` go under the detail line. */
export function ListRow({
  leading,
  title,
  detail,
  trailing,
  hasChevron = true,
  children,
  style,
  ...props
}) {
  return (
    <Card style={[styles.row, style]} {...props}>
      {leading}
      <Column gap={3} isFilling>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" tone="secondaryText" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
      {props.onPress && hasChevron && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 10, borderRadius: 14},
});
