import {ScrollView, StyleSheet} from 'react-native';

import {LIST_GUTTER} from '../../src/theme';
import {useRefreshControl} from './useRefreshControl';

/** The body of a screen whose content is bounded. Use PagedList for a list that can grow. */
export function ScrollScreen({children}) {
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 18, padding: LIST_GUTTER, paddingBottom: 32},
});
