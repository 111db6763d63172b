import {formatDateAs} from '@otterlane/domain/dateFormats';
import {View} from 'react-native';

import {getTint, useAppTheme} from '../src/theme';
import {AppText} from './AppText';

/** A date drawn as a calendar page. It repeats nearby text, so screen readers skip it. */
export function DateTile({date, tone = 'primary', size = 52}) {
  const {colors} = useAppTheme();
  const tileStyle = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 4,
    backgroundColor: getTint(colors[tone]),
  };
  return (
    <View aria-hidden style={tileStyle}>
      <AppText variant="overline" tone={tone} allowFontScaling={false}>
        {formatDateAs(date, 'MMM')}
      </AppText>
      <AppText
        variant="hero"
        tone={tone}
        allowFontScaling={false}
        style={{fontSize: size * 0.39, lineHeight: size * 0.45}}
      >
        {formatDateAs(date, 'D')}
      </AppText>
    </View>
  );
}
