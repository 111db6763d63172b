import {useTranslation} from 'react-i18next';

import {createStylesHook, getTint, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Column} from '../layout/Flex';
import {Logo} from '../Logo';
import {Waves} from '../Waves';

export function BrandPanel() {
  const {t} = useTranslation('account');
  const {colors} = useAppTheme();
  return (
    <Column gap={10} style={useStyles().panel}>
      <Waves color={colors.primary} height={110} />
      <Logo size={88} />
      <AppText role="heading" variant="display">
        {t('appName')}
      </AppText>
      <AppText tone="secondaryText" isCentered>
        {t('signIn.tagline')}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    flexGrow: 1,
    maxHeight: 400,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    borderRadius: 24,
    backgroundColor: getTint(colors.primary),
    overflow: 'hidden',
  },
}));
