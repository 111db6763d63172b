import {View} from 'react-native';

import {useSyncSummary} from '../../src/hooks/useSyncSummary';
import {createStylesHook, getTint, LIST_GUTTER, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Column, Row} from '../layout/Flex';

/** A strip under the top bar, shown while the phone is out of sync with the server. */
export function SyncBanner() {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const summary = useSyncSummary();
  if (!summary) {
    return null;
  }
  const {icon, tone, title, detail, action} = summary;
  return (
    <View style={styles.container}>
      <Row
        role="status"
        aria-live="polite"
        gap={10}
        style={[styles.banner, {backgroundColor: getTint(colors[tone])}]}
      >
        <Icon name={icon} tone={tone} />
        <Column isFilling style={styles.text}>
          <AppText variant="detailStrong" tone={tone} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {detail}
            </AppText>
          )}
        </Column>
        {action && <Button variant="plain" tone={tone} isCompact {...action} />}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card},
  banner: {paddingLeft: LIST_GUTTER, paddingRight: 6},
  text: {paddingVertical: 7},
}));
