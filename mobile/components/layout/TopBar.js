import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from './Flex';

export const TOP_BAR_HEIGHT = 56;

/** A stack header. Without a title it blends into the screen. `children` go on the right. */
export function TopBar({navigation, options, back, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[{paddingTop: insets.top}, options.title ? styles.titledBar : styles.plainBar]}>
      <Row gap={0} style={styles.content}>
        {back && <IconButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, back && styles.nestedTitle]}
        >
          {options.title}
        </AppText>
        {options.headerRight?.()}
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  plainBar: {backgroundColor: colors.background},
  titledBar: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card},
  content: {height: TOP_BAR_HEIGHT, paddingHorizontal: 6},
  title: {flex: 1, paddingLeft: 10},
  nestedTitle: {paddingLeft: 2, fontSize: 18},
}));
