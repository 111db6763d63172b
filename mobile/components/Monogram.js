import {Text, View} from 'react-native';

import {FONTS, getAccentColor, getTint, useAppTheme} from '../src/theme';

function createMonogram(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function hashName(name) {
  return [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
}

/** A coach passes their `colorIndex`. Anyone else gets a color that follows from their name. */
export function Monogram({name, colorIndex = hashName(name), size = 46}) {
  const color = getAccentColor(useAppTheme().colors, colorIndex);
  const circleStyle = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: getTint(color),
  };
  return (
    <View aria-hidden style={circleStyle}>
      <Text allowFontScaling={false} style={{color, fontFamily: FONTS.bold, fontSize: size * 0.36}}>
        {createMonogram(name)}
      </Text>
    </View>
  );
}
