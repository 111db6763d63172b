import {View} from 'react-native';

import {createStylesHook, MIN_TOUCH_SIZE} from '../src/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** One choice among two or three `options` (`{value, label}`), at full width. */
export function SegmentedControl({options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="action" tone={isSelected ? 'onPrimary' : 'secondaryText'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 11,
  },
  selectedSegment: {backgroundColor: colors.primary},
}));
