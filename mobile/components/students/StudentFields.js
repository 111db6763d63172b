import {useTranslation} from 'react-i18next';

import {NumberField} from '../form/NumberField';
import {TextField} from '../form/TextField';

/** `children` go between the birth year and the notes. */
export function StudentFields({children}) {
  const {t} = useTranslation('students');
  return (
    <>
      <TextField
        name="name"
        label={t('form.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <NumberField
        name="birthYear"
        label={t('form.birthYear')}
        placeholder={t('optional')}
        icon="cake-variant-outline"
        maxLength={4}
      />
      {children}
      <TextField
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        hint={t('form.notesHint')}
        multiline
      />
    </>
  );
}
