import {View} from 'react-native';

import {createStylesHook, useAppTheme} from '../../src/theme';
import {Row} from '../layout/Flex';
import {MeterBar} from '../MeterBar';

// More segments than this are too narrow to count on a 320-point screen.
const MAX_SEGMENT_COUNT = 20;

/** One segment per bought credit, filled while it remains. Screen readers get the nearby number. */
export function CreditMeter({remainingCredits, boughtCredits, tone}) {
  const styles = useStyles();
  const filledStyle = {backgroundColor: useAppTheme().colors[tone]};
  return (
    <View aria-hidden>
      {boughtCredits > MAX_SEGMENT_COUNT ? (
        <MeterBar value={remainingCredits} maximum={boughtCredits} tone={tone} />
      ) : (
        <Row gap={4}>
          {Array.from({length: boughtCredits}, (value, index) => (
            <View key={index} style={[styles.segment, index < remainingCredits && filledStyle]} />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  segment: {flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border},
}));
