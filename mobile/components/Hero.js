import {View} from 'react-native';

import {createStylesHook, getTint, LIST_GUTTER, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Monogram} from './Monogram';
import {Waves} from './Waves';

/** The top of a person's screen. It is the first child of a ScrollScreen. */
export function Hero({name, detail, colorIndex, children}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View style={styles.hero}>
      <View style={styles.band}>
        <Waves color={colors.primary} height={60} />
      </View>
      <View style={styles.ring}>
        <Monogram name={name} colorIndex={colorIndex} size={96} />
      </View>
      <AppText role="heading" variant="hero" isCentered>
        {name}
      </AppText>
      {Boolean(detail) && (
        <AppText tone="secondaryText" isCentered>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hero: {alignItems: 'center', gap: 4, paddingTop: 20},
  band: {
    position: 'absolute',
    top: -LIST_GUTTER,
    left: -LIST_GUTTER,
    right: -LIST_GUTTER,
    height: 104,
    backgroundColor: getTint(colors.primary),
  },
  ring: {
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: 52,
    backgroundColor: colors.card,
  },
}));
