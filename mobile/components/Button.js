import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useIsOnline} from '../src/hooks/useIsOnline';
import {getTint, MIN_TOUCH_SIZE, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `variant` is `filled`, `tinted` or `plain`. `requiresNetwork` disables it while offline. */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isCompact,
  isLoading = false,
  isDisabled,
  requiresNetwork,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isDisabledOffline = !useIsOnline() && requiresNetwork;
  const backgroundColor = {filled: colors[tone], tinted: getTint(colors[tone])}[variant];
  const contentTone = variant === 'filled' ? 'onPrimary' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isDisabledOffline ? t('requiresNetwork') : undefined}
      isDisabled={isDisabled || isLoading || isDisabledOffline}
      style={[styles.button, isCompact && styles.compact, {backgroundColor}, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[contentTone]} />}
      {icon && !isLoading && <Icon name={icon} tone={contentTone} size={isCompact ? 18 : 20} />}
      <AppText variant={isCompact ? 'action' : 'rowTitle'} tone={contentTone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: 14,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 12, borderRadius: 12},
});
