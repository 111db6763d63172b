import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useAppTheme} from '../src/theme';

/** A decorative icon, hidden from screen readers. */
export function Icon({name, size = 20, tone = 'secondaryText', color}) {
  const {colors} = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
