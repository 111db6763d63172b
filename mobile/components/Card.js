import {createStylesHook} from '../src/theme';
import {Touchable} from './Touchable';

export function Card({style, ...props}) {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
}));
