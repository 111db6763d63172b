import {Icon} from './Icon';

/** The state of a row that is a checkbox or a radio button. */
export function CheckIcon({isChecked}) {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      tone={isChecked ? 'primary' : 'secondaryText'}
      size={24}
    />
  );
}
