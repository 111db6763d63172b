import {StyleSheet} from 'react-native';

import {getTint, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column} from './layout/Flex';
import {Touchable} from './Touchable';

/** A tinted banner for a warning, a state or a hint. */
export function Callout({
  icon = 'information-outline',
  tone = 'primary',
  title,
  message,
  children,
  onPress,
}) {
  const {colors} = useAppTheme();
  return (
    <Touchable onPress={onPress} style={[styles.callout, {backgroundColor: getTint(colors[tone])}]}>
      <Icon name={icon} tone={tone} />
      <Column gap={4} isFilling>
        {Boolean(title) && (
          <AppText variant="action" tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText variant="detail">{message}</AppText>}
        {children}
      </Column>
      {onPress && <Icon name="chevron-right" tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  callout: {flexDirection: 'row', gap: 10, padding: 14, borderRadius: 14},
});
