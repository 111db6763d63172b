import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {isAccessError} from '../../src/api/queryClient';
import {describeError} from '../../src/i18n/describeError';
import {useAppTheme} from '../../src/theme';
import {EmptyState} from '../EmptyState';

export function NoAccessState() {
  const {t} = useTranslation();
  return (
    <EmptyState icon="lock-outline" title={t('noAccess.title')} message={t('noAccess.message')} />
  );
}

export function NotFoundState() {
  const {t} = useTranslation();
  return (
    <EmptyState icon="magnify-close" title={t('notFound.title')} message={t('notFound.message')} />
  );
}

/** Cached data stays on screen after a failed refresh, unless the server has refused it. */
export function hasVisibleData(query) {
  return query.data !== undefined && !isAccessError(query.error);
}

/** The loading, offline, no-access or error state of a query without visible data. */
export function QueryPlaceholder({query}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  if (query.error?.status === 403) {
    return <NoAccessState />;
  }
  if (query.error?.status === 404) {
    return <NotFoundState />;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('notCached.title')}
        message={t('notCached.message')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    const action = {label: t('retry'), icon: 'refresh', onPress: query.refetch};
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('loadFailed')}
        message={describeError(query.error)}
        action={action}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** Renders `children(data)` once the query has visible data. */
export function QueryState({query, children}) {
  return hasVisibleData(query) ? children(query.data) : <QueryPlaceholder query={query} />;
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 32}});
