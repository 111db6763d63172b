import {Appearance} from 'react-native';

export const systemAppearance = {
  applyAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
