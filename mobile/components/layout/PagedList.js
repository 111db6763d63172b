import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';

import {useIsOnline} from '../../src/hooks/useIsOnline';
import {LIST_GUTTER, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {hasVisibleData, QueryPlaceholder} from './QueryState';
import {useRefreshControl} from './useRefreshControl';

function NextPageState({query}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isOnline = useIsOnline();
  if (query.hasNextPage && !isOnline) {
    return (
      <AppText variant="detail" tone="secondaryText" isCentered>
        {t('notCached.nextPage')}
      </AppText>
    );
  }
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  }
  return (
    query.isFetchNextPageError && (
      <Button variant="plain" label={t('loadMore')} onPress={query.fetchNextPage} />
    )
  );
}

/**
 * A virtualised list of a usePagedQuery result, with every loading and error state. `items`
 * replaces the query's own items when the screen adds headings or filters them. Items have an `id`.
 */
export function PagedList({query, items = query.data, renderItem, header, emptyState, ...props}) {
  // Offline, the previous search or filter's items would stay on screen as if they were this one's.
  const hasStalePlaceholder = query.isPlaceholderData && query.isPaused;
  const isLoaded = hasVisibleData(query) && !hasStalePlaceholder;
  return (
    <FlatList
      data={isLoaded ? items : []}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoaded ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={isLoaded ? <NextPageState query={query} /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      refreshControl={useRefreshControl()}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a floating button.
  content: {flexGrow: 1, gap: 10, padding: LIST_GUTTER, paddingBottom: 80},
});
