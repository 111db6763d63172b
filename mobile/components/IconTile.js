import {View} from 'react-native';

import {getTint, useAppTheme} from '../src/theme';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'primary', size = 32, isRound}) {
  const {colors} = useAppTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isRound ? size / 2 : size / 4,
    backgroundColor: getTint(colors[tone]),
  };
  return (
    <View style={style}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.4) + 6} />
    </View>
  );
}
