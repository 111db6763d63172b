import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Column} from './layout/Flex';

/** `action` is the props of an optional Button. */
export function EmptyState({icon, tone, title, message, action}) {
  return (
    <Column gap={16} style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Column gap={6} style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 28,
  },
  text: {width: '100%', maxWidth: 320},
});
