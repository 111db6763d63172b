import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {useAppTheme} from '../theme';

const MONDAY = 1;
// The day that carries a time. No timezone changed its offset on it, so each `HH:mm` exists.
const REFERENCE_DATE = '2025-01-15';

function joinNumbers(numbers, separator) {
  return numbers.map(number => String(number).padStart(2, '0')).join(separator);
}

// The native pickers show a Date in the phone's timezone, so both conversions use that timezone.
const MODES = {
  date: {
    iosDisplay: 'inline',
    parseValue: value => new Date(`${value}T12:00:00`),
    formatValue: date =>
      joinNumbers([date.getFullYear(), date.getMonth() + 1, date.getDate()], '-'),
  },
  time: {
    iosDisplay: 'spinner',
    parseValue: value => new Date(`${REFERENCE_DATE}T${value}:00`),
    formatValue: date => joinNumbers([date.getHours(), date.getMinutes()], ':'),
  },
};

export function DateTimePicker({isVisible, mode, value, minimumDate, onConfirm, onCancel}) {
  const {t} = useTranslation();
  const {colors, isDark} = useAppTheme();
  const {iosDisplay, parseValue, formatValue} = MODES[mode];
  // Given a `value` before `minimumDate`, iOS shows the minimum but confirms the value.
  const initialValue = minimumDate && value < minimumDate ? minimumDate : value;
  const platformProps = Platform.select({
    android: {firstDayOfWeek: MONDAY},
    ios: {
      display: iosDisplay,
      isDarkModeEnabled: isDark,
      accentColor: colors.primary,
      buttonTextColorIOS: colors.primary,
      confirmTextIOS: t('done'),
      cancelTextIOS: t('close'),
    },
  });
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={parseValue(initialValue)}
      minimumDate={minimumDate ? parseValue(minimumDate) : undefined}
      onConfirm={date => onConfirm(formatValue(date))}
      onCancel={onCancel}
      {...platformProps}
    />
  );
}
