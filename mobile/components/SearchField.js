import {MAX_NAME_LENGTH} from '@otterlane/domain/limits';
import {useTranslation} from 'react-i18next';

import {TextBox} from './form/TextBox';
import {IconButton} from './IconButton';

export function SearchField({label, value, onChangeText}) {
  const {t} = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      tone="secondaryText"
      size={20}
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextBox
      icon="magnify"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
    />
  );
}
