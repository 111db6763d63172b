import {formatInstant, formatInstantTime} from '@otterlane/domain/dateFormats';
import {getLocalDate} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {reviewMarks} from '../../components/offline/reviewMarks';
import {ACCOUNT_QUERY} from '../api/account';
import {queryClient} from '../api/queryClient';
import {countMarks, listRefusedEntries} from '../offline/queueEntries';
import {useAttendanceQueueStore} from '../stores/attendanceQueueStore';
import {useApiQuery} from './useApiQuery';
import {useIsOnline} from './useIsOnline';
import {useWorkspace} from './useWorkspace';

/** Returns the `{icon, tone, title, detail, action?}` of the sync state, or null when in sync. */
export function useSyncSummary() {
  const {t} = useTranslation('offline');
  const {timezone, today, hasPermission} = useWorkspace();
  const isOnline = useIsOnline();
  const {queue, entries, isRetrying} = useAttendanceQueueStore();
  // The account is polled while the app is open, so its query tracks contact with the server.
  const accountQuery = useApiQuery(ACCOUNT_QUERY, {enabled: false});

  function describeLastSync() {
    const syncedAt = new Date(accountQuery.dataUpdatedAt).toISOString();
    const formatSyncTime =
      getLocalDate(syncedAt, timezone) === today ? formatInstantTime : formatInstant;
    return t('banner.lastSync', {time: formatSyncTime(syncedAt, timezone)});
  }

  function retrySync() {
    queue.replayEntries();
    queryClient.refetchQueries({type: 'active'});
  }

  const reviewCount = countMarks(listRefusedEntries(entries));
  const isUnreachable = !isOnline || isRetrying || accountQuery.isError;
  const connectionTitle = `${t(isOnline ? 'banner.unreachable' : 'banner.offline')} · ${describeLastSync()}`;
  if (reviewCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      title: t('banner.notSaved', {count: reviewCount}),
      detail: isUnreachable && connectionTitle,
      action: {label: t('banner.review'), onPress: reviewMarks},
    };
  }
  if (!isUnreachable) {
    return null;
  }
  const hint = t(hasPermission('markAttendance') ? 'banner.markingOnly' : 'banner.readOnly');
  return {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: connectionTitle,
    detail: entries.length > 0 ? t('banner.pending', {count: countMarks(entries)}) : hint,
    action: isOnline && {label: t('retry'), onPress: retrySync},
  };
}
