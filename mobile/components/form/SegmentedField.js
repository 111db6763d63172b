import {useController} from 'react-hook-form';

import {SegmentedControl} from '../SegmentedControl';
import {FieldFrame} from './FieldFrame';

export function SegmentedField({name, label, hint, options}) {
  const {field, fieldState} = useController({name});
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
