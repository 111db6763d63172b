import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {dismissToast, useToastStore} from '../src/stores/toastStore';
import {createStylesHook, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './layout/Flex';
import {TOP_BAR_HEIGHT} from './layout/TopBar';

const DISPLAY_MS = 3000;
const EXTENDED_DISPLAY_MS = 8000;
const TONE_ICONS = {success: 'check-circle', warning: 'alert', error: 'alert-circle'};

// A toast sits under the top bar, clear of the keyboard, the back button and a form's save button.
function VisibleToast({toast}) {
  const {message, tone = 'success', action} = toast;
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = action || tone !== 'success' ? EXTENDED_DISPLAY_MS : DISPLAY_MS;
    const timeout = setTimeout(() => dismissToast(toast), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, message, action, tone]);

  function runAction() {
    dismissToast(toast);
    action.onPress();
  }

  return (
    <Row
      role="alert"
      gap={0}
      style={[styles.toast, {top: insets.top + TOP_BAR_HEIGHT + 6, borderColor: colors[tone]}]}
    >
      <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
      <AppText variant="detailStrong" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" isCompact label={action.label} onPress={runAction} />}
      <IconButton
        icon="close"
        tone="secondaryText"
        size={18}
        label={t('dismiss')}
        onPress={() => dismissToast(toast)}
      />
    </Row>
  );
}

export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  return toast && <VisibleToast toast={toast} />;
}

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: 8,
    right: 8,
    zIndex: 2000,
    minHeight: 48,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: 16,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: {flex: 1, paddingLeft: 10, paddingVertical: 8},
}));
