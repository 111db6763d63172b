import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {IconTile} from '../IconTile';
import {Column} from '../layout/Flex';

export function EntryHeading({icon, title, message}) {
  return (
    <Column gap={8} style={styles.heading}>
      <IconTile icon={icon} size={72} isRound />
      <AppText role="heading" variant="hero" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondaryText" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', marginBottom: 8},
  title: {marginTop: 8},
});
