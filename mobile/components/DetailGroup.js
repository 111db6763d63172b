import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsOnline} from '../src/hooks/useIsOnline';
import {createStylesHook} from '../src/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {GroupHeading} from './GroupHeading';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Column} from './layout/Flex';
import {Touchable} from './Touchable';

/** A card of DetailItems under an optional heading. */
export function DetailGroup({title, action, children}) {
  const styles = useStyles();
  return (
    <Column gap={8}>
      {title && <GroupHeading title={title} action={action} />}
      <Card style={styles.card}>
        <View style={styles.items}>{children}</View>
      </Card>
    </Column>
  );
}

/**
 * `label` is a caption above `title`, `detail` is a line below it, and `children` follow. While
 * offline, an item that `requiresNetwork` is disabled and gives the reason.
 */
export function DetailItem({
  icon,
  tone,
  leading,
  label,
  title,
  detail,
  trailing,
  isDense,
  isDisabled,
  requiresNetwork,
  children,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isDisabledOffline = !useIsOnline() && requiresNetwork;
  return (
    <Touchable
      isDisabled={isDisabled || isDisabledOffline}
      style={[styles.item, isDense && styles.denseItem]}
      {...props}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap={isDense ? 0 : 2} isFilling>
        {Boolean(label) && (
          <AppText variant="caption" tone="secondaryText">
            {label}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText variant="bodyStrong" tone={tone === 'error' && props.onPress ? tone : 'text'}>
            {title}
          </AppText>
        )}
        {Boolean(detail) && (
          <AppText variant="detail" tone="secondaryText">
            {detail}
          </AppText>
        )}
        {isDisabledOffline && <AppText variant="detailStrong">{t('requiresNetwork')}</AppText>}
        {children}
      </Column>
      {trailing === undefined && props.onPress ? <Icon name="chevron-right" /> : trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {padding: 0, overflow: 'hidden'},
  // Moves the first item's top border out of the card.
  items: {marginTop: -1},
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  denseItem: {minHeight: 52, paddingVertical: 7},
}));
