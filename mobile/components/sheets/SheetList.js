import {StyleSheet} from 'react-native';

import {PagedList} from '../layout/PagedList';
import {SheetScrollView} from './SheetScrollView';

/** The PagedList of a SheetBody with `hasOwnList`. Pulling it down closes the sheet. */
export function SheetList(props) {
  return (
    <PagedList
      renderScrollComponent={scrollProps => <SheetScrollView {...scrollProps} />}
      refreshControl={undefined}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: 8}});
