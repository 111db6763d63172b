import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import boldUrl from '../../mobile/assets/fonts/PlusJakartaSans-Bold.ttf';
import extraBoldUrl from '../../mobile/assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import mediumUrl from '../../mobile/assets/fonts/PlusJakartaSans-Medium.ttf';
import regularUrl from '../../mobile/assets/fonts/PlusJakartaSans-Regular.ttf';
import semiBoldUrl from '../../mobile/assets/fonts/PlusJakartaSans-SemiBold.ttf';
import {FONTS} from '../../mobile/src/theme/tokens';

const FONT_URLS = {
  MaterialDesignIcons: iconFontUrl,
  [FONTS.regular]: regularUrl,
  [FONTS.medium]: mediumUrl,
  [FONTS.semiBold]: semiBoldUrl,
  [FONTS.bold]: boldUrl,
  [FONTS.extraBold]: extraBoldUrl,
};

export async function loadFonts() {
  const fonts = Object.entries(FONT_URLS).map(
    ([family, url]) => new FontFace(family, `url(${url})`),
  );
  fonts.forEach(font => document.fonts.add(font));
  await Promise.all(fonts.map(font => font.load()));
}
