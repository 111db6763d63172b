import {View} from 'react-native';

import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {Column} from '../layout/Flex';

export function RoleOption({icon, title, detail, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <IconTile icon={icon} size={56} />
      <Column gap={3} isFilling>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="detail" tone="secondaryText">
          {detail}
        </AppText>
      </Column>
      <View style={styles.tick}>
        {isSelected && <Icon name="check-circle" tone="primary" size={22} />}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 18,
    borderWidth: 1.5,
    borderRadius: 18,
  },
  selectedCard: {borderColor: colors.primary},
  tick: {position: 'absolute', top: 10, right: 10},
}));
