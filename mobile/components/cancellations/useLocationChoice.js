import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getLocationsQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {chooseOption} from '../sheets/chooseOption';

/** Controls the enclosing form's `location`, where null means every location. */
export function useLocationChoice() {
  const {t} = useTranslation('cancellations');
  const {field} = useController({name: 'location'});
  const locations = useApiQuery(getLocationsQuery(useWorkspace().business.id)).data?.items ?? [];

  async function chooseLocation() {
    const location = await chooseOption({
      title: t('lessons:fields.location'),
      options: [
        {value: null, label: t('allPools'), icon: 'pool'},
        ...locations.map(({name}) => ({value: name, label: name, icon: 'map-marker-outline'})),
      ],
      selectedValue: field.value,
    });
    if (location !== undefined) {
      field.onChange(location);
    }
  }

  return {location: field.value, locationLabel: field.value ?? t('allPools'), chooseLocation};
}
