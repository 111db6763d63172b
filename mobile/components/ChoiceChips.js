import {useContext} from 'react';
import {ScrollView, View} from 'react-native';

import {createStylesHook, MIN_TOUCH_SIZE} from '../src/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './layout/Flex';
import {GutterContext} from './layout/GutterContext';
import {Touchable} from './Touchable';

export function ChoiceChip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'radio',
  ...props
}) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'text';
  const isChecked = role === 'button' ? undefined : isSelected;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      style={styles.touchArea}
      {...props}
    >
      <Row gap={5} style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="detailStrong" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </Row>
    </Touchable>
  );
}

/** One choice among `options` (`{value, label, icon?}`). Chips wrap, or scroll if `isScrolling`. */
export function ChoiceChips({options, value, onChange, isScrolling}) {
  const styles = useStyles();
  const gutter = useContext(GutterContext);
  const chips = options.map(option => (
    <ChoiceChip
      key={option.label}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (!isScrolling) {
    return <View style={styles.wrappingRow}>{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, {marginHorizontal: -gutter}]}
      contentContainerStyle={[styles.scrollContent, {paddingHorizontal: gutter}]}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  scrollView: {flexGrow: 0},
  scrollContent: {gap: 8},
  touchArea: {minHeight: MIN_TOUCH_SIZE, maxWidth: 260, flexShrink: 1, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
