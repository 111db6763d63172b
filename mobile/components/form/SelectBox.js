import {StyleSheet} from 'react-native';

import {FONTS} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldBox} from './FieldBox';

/** A field that shows a picked value as `text`, and opens its picker with `onPress`. */
export function SelectBox({label, icon, text, placeholder, trailing, hasError, onPress}) {
  return (
    <FieldBox hasError={hasError}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name={icon} />
        <AppText tone={text ? 'text' : 'secondaryText'} style={styles.text}>
          {text || placeholder}
        </AppText>
        {trailing === undefined && <Icon name="chevron-down" />}
      </Touchable>
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: 10,
    paddingVertical: 8,
  },
  text: {flex: 1, fontFamily: FONTS.medium, fontSize: 16},
});
