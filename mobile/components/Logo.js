import {renderLogoSvg} from '@otterlane/domain/logo';
import {LIGHT_PALETTE} from '@otterlane/domain/palette';
import {SvgXml} from 'react-native-svg';

const LOGO_SVG = renderLogoSvg({
  backgroundColor: LIGHT_PALETTE.primary,
  foregroundColor: LIGHT_PALETTE.onPrimary,
});

export function Logo({size}) {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
