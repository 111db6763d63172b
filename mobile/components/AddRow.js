import {createStylesHook} from '../src/theme';
import {Button} from './Button';

export function AddRow(props) {
  return <Button variant="plain" icon="plus" isCompact style={useStyles().row} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  row: {minHeight: 48, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary},
}));
