import {useTranslation} from 'react-i18next';

import {useAddTimeOff} from '../../src/hooks/useAddTimeOff';
import {Button} from '../Button';

export function CoverCoachButton() {
  const {t} = useTranslation('team');
  return (
    <Button
      label={t('cover.action')}
      icon="account-switch-outline"
      variant="tinted"
      isCompact
      requiresNetwork
      onPress={useAddTimeOff()}
    />
  );
}
