import {View} from 'react-native';

import {QueryPlaceholder} from '../../components/layout/QueryState';
import {Logo} from '../../components/Logo';
import {createStylesHook} from '../../src/theme';

/** Continues the native launch screen until the account has loaded, or `query` has failed. */
export function LaunchScreen({query}) {
  const hasFailed = query?.isPaused || query?.isError;
  return (
    <View style={useStyles().screen}>
      {hasFailed ? <QueryPlaceholder query={query} /> : <Logo size={96} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
