import {SafeAreaView} from 'react-native-safe-area-context';
import {StyleSheet} from 'react-native';

import {TopBar} from '../components/layout/TopBar';
import {ScreenStack} from './ScreenStack';

/** A stack outside the tabs, which therefore keeps clear of the home indicator itself. */
export function EntryStack({screens}) {
  return (
    <SafeAreaView edges={['bottom']} style={styles.container}>
      <ScreenStack screens={screens} Header={TopBar} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
