import {groupByKey} from '@otterlane/domain/collections';
import {formatDate, formatDay} from '@otterlane/domain/dateFormats';
import {countDaysBetween, getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {GroupHeading} from '../../components/GroupHeading';
import {PagedList} from '../../components/layout/PagedList';
import {TopBarAction} from '../../components/layout/TopBarAction';
import {InboxRow} from '../../components/notifications/InboxRow';
import {NotificationPrompt} from '../../components/notifications/NotificationPrompt';
import {INBOX_QUERY, markNotificationsRead, UNREAD_COUNT_QUERY} from '../../src/api/notifications';
import {useApiQuery, usePagedQuery} from '../../src/hooks/useApiQuery';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';

const MAX_DAYS_WITHOUT_YEAR = 180;

function insertDayHeadings(notifications, timezone) {
  const groups = groupByKey(notifications, ({createdAt}) => getLocalDate(createdAt, timezone));
  return [...groups].flatMap(([date, group]) => [{id: date, isHeading: true}, ...group]);
}

function DayHeading({date}) {
  const {t} = useTranslation('notifications');
  const dayCount = countDaysBetween(date, useWorkspace().today);
  const relativeTitle = {0: t('today'), 1: t('inbox.yesterday')}[dayCount];
  const dateTitle = dayCount > MAX_DAYS_WITHOUT_YEAR ? formatDate(date) : formatDay(date);
  return <GroupHeading title={relativeTitle ?? dateTitle} />;
}

export function InboxScreen() {
  const {t} = useTranslation('notifications');
  const {timezone} = useWorkspace();
  // Always reloaded on opening, so that the list has every notice that the bell counts.
  const inboxQuery = usePagedQuery(INBOX_QUERY, {staleTime: 0});
  const hasUnread = useApiQuery(UNREAD_COUNT_QUERY, {staleTime: 0}).data?.unreadCount > 0;
  const save = useSave({request: markNotificationsRead});
  return (
    <>
      {hasUnread && <TopBarAction label={t('inbox.markAllRead')} onPress={() => save.submit({})} />}
      <PagedList
        query={inboxQuery}
        items={insertDayHeadings(inboxQuery.data ?? [], timezone)}
        header={<NotificationPrompt />}
        renderItem={item =>
          item.isHeading ? <DayHeading date={item.id} /> : <InboxRow notification={item} />
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
      />
    </>
  );
}
