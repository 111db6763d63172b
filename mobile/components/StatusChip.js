import {StyleSheet} from 'react-native';

import {getTint, useAppTheme} from '../src/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './layout/Flex';

export function StatusChip({label, icon, tone = 'primary'}) {
  const {colors} = useAppTheme();
  return (
    <Row gap={4} style={[styles.chip, {backgroundColor: getTint(colors[tone])}]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 9, paddingVertical: 4, borderRadius: 12},
});
