import {useTranslation} from 'react-i18next';

import {createStylesHook, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Column} from './layout/Flex';
import {Waves} from './Waves';

export function GreetingCard({name, summary}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Column gap={4} style={useStyles().card}>
      <Waves color={colors.onPrimary} height={64} />
      <AppText variant="headline" tone="onPrimary" numberOfLines={2}>
        {t('greeting', {name})}
      </AppText>
      <AppText variant="bodyStrong" tone="onPrimary">
        {summary}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {padding: 20, borderRadius: 16, backgroundColor: colors.primary, overflow: 'hidden'},
}));
