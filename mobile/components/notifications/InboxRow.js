import {formatInstantTime} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openNotice} from '../../src/notifications/openNotice';
import {createStylesHook, getTint} from '../../src/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Column} from '../layout/Flex';
import {getNoticeAppearance} from './noticeAppearances';

export function InboxRow({notification}) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {timezone} = useWorkspace();
  const {id, type, payload, readAt, createdAt} = notification;
  const isUnread = readAt === null;
  const time = formatInstantTime(createdAt, timezone);
  return (
    <Card
      aria-label={t(isUnread ? 'inbox.unreadRow' : 'inbox.row', {notice: payload, time})}
      style={[styles.row, isUnread && styles.unreadRow]}
      onPress={() => openNotice({notificationId: id, type, payload})}
    >
      {isUnread && <View style={styles.unreadBar} />}
      <View style={styles.iconBackground}>
        <IconTile {...getNoticeAppearance(type)} size={40} />
      </View>
      <Column gap={4} isFilling>
        <AppText variant="bodyStrong">{payload.title}</AppText>
        {payload.body.split('\n').map((paragraph, index) => (
          <AppText key={index} variant="detail" tone={isUnread ? 'text' : 'secondaryText'}>
            {paragraph}
          </AppText>
        ))}
        <AppText
          variant={isUnread ? 'captionStrong' : 'caption'}
          tone={isUnread ? 'primary' : 'secondaryText'}
        >
          {t(isUnread ? 'inbox.unreadTime' : 'inbox.time', {time})}
        </AppText>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', borderRadius: 14, overflow: 'hidden'},
  unreadRow: {backgroundColor: getTint(colors.primary)},
  // Keeps the row's tint from mixing with the icon's.
  iconBackground: {alignSelf: 'flex-start', borderRadius: 10, backgroundColor: colors.card},
  unreadBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
}));
