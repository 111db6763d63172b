import {View} from 'react-native';
import {Switch} from 'react-native-paper';

import {DetailItem} from './DetailGroup';

/** A DetailItem that is a switch as a whole. */
export function ToggleItem({value, onChange, ...props}) {
  return (
    <DetailItem
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch value={value} />
        </View>
      }
      {...props}
    />
  );
}
