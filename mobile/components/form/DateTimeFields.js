import {formatDateAs, formatTime} from '@otterlane/domain/dateFormats';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {useServices} from '../../src/services/ServicesContext';
import {ChoiceChips} from '../ChoiceChips';
import {IconButton} from '../IconButton';
import {FieldFrame} from './FieldFrame';
import {SelectBox} from './SelectBox';

function PickerField({
  name,
  label,
  hint,
  icon,
  placeholder,
  isClearable,
  presets,
  onChange,
  formatValue,
  initialValue,
  ...pickerProps
}) {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const {field, fieldState} = useController({name});
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function showPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function changeValue(value) {
    setIsPickerVisible(false);
    field.onChange(value);
    onChange?.(value);
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      tone="secondaryText"
      size={20}
      label={t('clearField', {label})}
      onPress={() => changeValue(null)}
    />
  );
  const chips = presets && (
    <ChoiceChips options={presets} value={field.value} onChange={changeValue} isScrolling />
  );
  return (
    <View>
      <FieldFrame label={label} hint={hint} error={fieldState.error} chips={chips}>
        <SelectBox
          label={label}
          icon={icon}
          text={field.value && formatValue(field.value)}
          placeholder={placeholder ?? t('choose')}
          trailing={isClearable && field.value ? clearButton : null}
          hasError={fieldState.invalid}
          onPress={showPicker}
        />
      </FieldFrame>
      <DateTimePicker
        isVisible={isPickerVisible}
        value={field.value ?? initialValue}
        onConfirm={changeValue}
        onCancel={() => setIsPickerVisible(false)}
        {...pickerProps}
      />
    </View>
  );
}

/** A `YYYY-MM-DD` value or null. Also takes `minimumDate`, `isClearable`, `presets` and `onChange`. */
export function DateField(props) {
  const {today} = useWorkspace();
  return (
    <PickerField
      mode="date"
      icon="calendar-blank-outline"
      initialValue={props.minimumDate ?? today}
      formatValue={date => formatDateAs(date, 'ddd D MMM YYYY')}
      {...props}
    />
  );
}

/** An `HH:mm` value. */
export function TimeField(props) {
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      initialValue="12:00"
      formatValue={formatTime}
      {...props}
    />
  );
}
