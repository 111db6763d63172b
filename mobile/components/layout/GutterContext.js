import {createContext} from 'react';

import {LIST_GUTTER} from '../../src/theme';

/** The horizontal padding of the enclosing screen or sheet, in points. */
export const GutterContext = createContext(LIST_GUTTER);
