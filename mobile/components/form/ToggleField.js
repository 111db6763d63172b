import {useController} from 'react-hook-form';

import {DetailGroup} from '../DetailGroup';
import {ToggleItem} from '../ToggleItem';

export function ToggleField({name, ...props}) {
  const {field} = useController({name});
  return (
    <DetailGroup>
      <ToggleItem value={field.value} onChange={field.onChange} {...props} />
    </DetailGroup>
  );
}
