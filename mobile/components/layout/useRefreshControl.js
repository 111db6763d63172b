import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {queryClient} from '../../src/api/queryClient';
import {useAppTheme} from '../../src/theme';

/** Returns a pull-to-refresh control that reloads every query on screen. */
export function useRefreshControl() {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({type: 'active'});
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
