import {useContext} from 'react';

import {createStylesHook} from '../../src/theme';
import {Column} from './Flex';
import {GutterContext} from './GutterContext';

/** The fixed bar under a screen's scrolling content. */
export function FooterBar({children}) {
  const gutter = useContext(GutterContext);
  return (
    <Column gap={8} style={[useStyles().bar, {paddingHorizontal: gutter}]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.border},
}));
