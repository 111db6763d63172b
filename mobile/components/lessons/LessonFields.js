import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getLocationsQuery} from '../../src/api/sessions';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {NumberField} from '../form/NumberField';
import {SegmentedField} from '../form/SegmentedField';
import {TextField} from '../form/TextField';

const DURATION_PRESETS = [30, 45, 60];
const MAX_SUGGESTION_COUNT = 8;

export const SCOPES = ['THIS_ONLY', 'THIS_AND_FOLLOWING'];

export function DurationField() {
  const {t} = useTranslation('lessons');
  const presets = DURATION_PRESETS.map(count => ({value: count, label: t('minuteCount', {count})}));
  return (
    <NumberField
      name="durationMin"
      label={t('fields.duration')}
      icon="timer-outline"
      presets={presets}
    />
  );
}

export function LocationField() {
  const {t} = useTranslation('lessons');
  const text = useWatch({name: 'location'}).trim().toLowerCase();
  const locations = useApiQuery(getLocationsQuery(useWorkspace().business.id)).data?.items ?? [];
  const names = locations.map(location => location.name);
  const isKnownLocation = names.some(name => name.toLowerCase() === text);
  const suggestions = names.filter(name => isKnownLocation || name.toLowerCase().includes(text));
  return (
    <TextField
      name="location"
      label={t('fields.location')}
      placeholder={t('fields.locationPlaceholder')}
      icon="map-marker-outline"
      autoCapitalize="words"
      suggestions={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
    />
  );
}

export function ScopeField({hint}) {
  const {t} = useTranslation('lessons');
  const options = SCOPES.map(value => ({value, label: t(`scope.${value}`)}));
  return <SegmentedField name="scope" label={t('scope.label')} hint={hint} options={options} />;
}
