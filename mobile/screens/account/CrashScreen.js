import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {createStylesHook} from '../../src/theme';

export function CrashScreen({resetErrorBoundary}) {
  const {t} = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="lifebuoy"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.action'), onPress: resetErrorBoundary}}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
