import {formatDateAs, formatDay} from '@otterlane/domain/dateFormats';
import {addDays} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {createStylesHook, getAccentColor, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';
import {Touchable} from '../Touchable';

const MAX_DOT_COUNT = 3;

function DayButton({
  date,
  sessionCount = 0,
  uncoveredCount = 0,
  coachColorIndexes,
  isSelected,
  onPress,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const isToday = date === useWorkspace().today;
  const dotColors = Array.from({length: Math.min(sessionCount, MAX_DOT_COUNT)}, (unused, index) =>
    getAccentColor(colors, coachColorIndexes[index] ?? coachColorIndexes[0]),
  );
  const labelParts = [
    formatDay(date),
    t('lessonCount', {count: sessionCount}),
    uncoveredCount > 0 && t('team:uncoveredCount', {count: uncoveredCount}),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <AppText variant="caption" tone="secondaryText" maxFontSizeMultiplier={1.2}>
        {formatDateAs(date, 'ddd')}
      </AppText>
      <View
        style={[styles.circle, isToday && styles.todayCircle, isSelected && styles.selectedCircle]}
      >
        <AppText
          variant="action"
          tone={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {formatDateAs(date, 'D')}
        </AppText>
        {uncoveredCount > 0 && (
          <View style={styles.badge}>
            <Icon name="alert-circle" tone="error" size={16} />
          </View>
        )}
      </View>
      <Row gap={3} style={styles.dots}>
        {dotColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.dot, {backgroundColor}]} />
        ))}
      </Row>
    </Touchable>
  );
}

/** `dayCounts` are items of the session-counts route. */
export function WeekStrip({weekStart, selectedDate, dayCounts = [], onSelect}) {
  const dates = Array.from({length: 7}, (unused, index) => addDays(weekStart, index));
  return (
    <Row gap={0}>
      {dates.map(date => (
        <DayButton
          key={date}
          {...dayCounts.find(dayCount => dayCount.date === date)}
          date={date}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {flex: 1, alignItems: 'center', gap: 4},
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: 17,
  },
  todayCircle: {borderColor: colors.primary},
  selectedCircle: {borderColor: colors.primary, backgroundColor: colors.primary},
  badge: {position: 'absolute', top: -5, right: -8, borderRadius: 8, backgroundColor: colors.card},
  dots: {height: 5},
  dot: {width: 5, height: 5, borderRadius: 3},
}));
