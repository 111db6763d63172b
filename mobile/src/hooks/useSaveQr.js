import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useServices} from '../services/ServicesContext';
import {displayToast} from '../stores/toastStore';

/** `saveQr()` writes the Svg element that holds `svgRef` to the photo library as `fileName`. */
export function useSaveQr(fileName) {
  const {t} = useTranslation('payments');
  const {photoLibrary} = useServices();
  const svgRef = useRef(null);

  async function savePng() {
    const base64 = await new Promise(resolve => svgRef.current.toDataURL(resolve));
    await photoLibrary.savePng({fileName, base64});
  }

  function handleError(error) {
    if (error.code === 'PERMISSION_DENIED') {
      const action = {label: t('qr.openSettings'), onPress: () => Linking.openSettings()};
      displayToast({message: t('qr.permissionDenied'), tone: 'error', action});
    } else {
      displayToast({message: t('qr.saveFailed'), tone: 'error'});
    }
  }

  const mutation = useMutation({
    mutationFn: savePng,
    onSuccess: () => displayToast({message: t('qr.saved')}),
    onError: handleError,
  });
  return {svgRef, saveQr: mutation.mutate, isSaving: mutation.isPending};
}
