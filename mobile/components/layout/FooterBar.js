import {createStylesHook, LIST_GUTTER} from '../../src/theme';
import {Column} from './Flex';

/** The fixed bar under a screen's scrolling content. `gutter` matches that content's padding. */
export function FooterBar({gutter = LIST_GUTTER, children}) {
  return (
    <Column gap={8} style={[useStyles().bar, {paddingHorizontal: gutter}]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.border},
}));
