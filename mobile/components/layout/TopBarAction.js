import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';

import {Button} from '../Button';
import {IconButton} from '../IconButton';

/** While mounted, puts a button in the screen's top bar: an icon if `icon` is given, else text. */
export function TopBarAction({label, icon, onPress}) {
  const navigation = useNavigation();
  const latestOnPress = useRef(onPress);

  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });

  useLayoutEffect(() => {
    const props = {label, onPress: () => latestOnPress.current()};
    const button = icon ? (
      <IconButton icon={icon} {...props} />
    ) : (
      <Button variant="plain" isCompact {...props} />
    );
    navigation.setOptions({headerRight: () => button});
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, label, icon]);

  return null;
}
