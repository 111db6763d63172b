import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {UNREAD_COUNT_QUERY} from '../../src/api/notifications';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

const MAX_BADGE_COUNT = 99;

function UnreadBadge({count}) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText
        variant="captionStrong"
        tone="onPrimary"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function InboxButton() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const route = useRoute();
  const count = useApiQuery(UNREAD_COUNT_QUERY).data?.unreadCount ?? 0;
  if (route.name === 'Inbox') {
    return null;
  }
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('inbox.unreadTitle', {count}) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && <UnreadBadge count={count} />}
    </IconButton>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: 11,
    backgroundColor: colors.error,
  },
  count: {fontSize: 11, lineHeight: 17, letterSpacing: 0},
}));
