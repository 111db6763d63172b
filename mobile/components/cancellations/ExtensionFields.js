import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {NumberField} from '../form/NumberField';
import {ToggleField} from '../form/ToggleField';

const DAY_PRESETS = [7, 14, 30];

/** `packageCount` is undefined until the preview has loaded. */
export function ExtensionFields({packageCount}) {
  const {t} = useTranslation('cancellations');
  const isExtending = useWatch({name: 'isExtending'});
  if (!useWorkspace().hasPermission('editStudents')) {
    return null;
  }
  const hasCount = isExtending && packageCount !== undefined;
  return (
    <>
      <ToggleField
        name="isExtending"
        title={t('extension.toggle')}
        detail={hasCount ? t('extension.packages', {count: packageCount}) : t('extension.hint')}
      />
      {isExtending && (
        <NumberField
          name="extensionDays"
          label={t('extension.days')}
          icon="calendar-plus-outline"
          presets={DAY_PRESETS.map(count => ({value: count, label: t('dayCount', {count})}))}
        />
      )}
    </>
  );
}
