import {cleanupAsync} from '@testing-library/react-native';

import {queryClient} from '../../src/api/queryClient';
import {stopOfflineSync} from '../../src/offline/offlineSync';
import {useSheetStore} from '../../src/stores/sheetStore';
import {useToastStore} from '../../src/stores/toastStore';

/** Discards the app's state in memory, as the end of its process would. */
export async function closeApp() {
  stopOfflineSync();
  await cleanupAsync();
  queryClient.clear();
  useSheetStore.setState({sheet: null});
  useToastStore.setState({toast: null});
}
