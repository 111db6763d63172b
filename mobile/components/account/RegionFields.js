import {listTimezones} from '@otterlane/domain/dates';
import {listUniqueValues} from '@otterlane/domain/collections';
import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStylesHook, FONTS, useAppTheme} from '../../src/theme';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {FieldBox} from '../form/FieldBox';
import {FieldFrame} from '../form/FieldFrame';
import {Icon} from '../Icon';

/** `Kuala Lumpur (Asia)` */
function formatTimezone(timezone) {
  const [region, ...locations] = timezone.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${region})` : region;
}

// It is inline because in a sheet, the sheet's pan gesture takes the drag from the iOS picker wheel.
function TimezonePicker({timezone, onChange}) {
  const {t} = useTranslation('business');
  const styles = useStyles();
  const {colors} = useAppTheme();
  const [timezones] = useState(() => listUniqueValues([timezone, ...listTimezones()]).sort());
  return (
    <View style={styles.container}>
      <FieldFrame hint={t('timezoneHint')}>
        <FieldBox>
          <Picker
            aria-label={t('timezone')}
            selectedValue={timezone}
            onValueChange={value => onChange(value)}
            dropdownIconColor={colors.secondaryText}
            style={[styles.picker, styles.item]}
            itemStyle={styles.item}
          >
            {timezones.map(name => (
              <Picker.Item key={name} value={name} label={formatTimezone(name)} />
            ))}
          </Picker>
        </FieldBox>
      </FieldFrame>
    </View>
  );
}

export function RegionFields() {
  const {t} = useTranslation('business');
  const {field} = useController({name: 'timezone'});
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <DetailGroup>
      <DetailItem
        icon="earth"
        label={t('timezone')}
        title={formatTimezone(field.value)}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <TimezonePicker timezone={field.value} onChange={field.onChange} />}
      <DetailItem icon="currency-usd" label={t('currency')} title={t('currencyName')} />
    </DetailGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {paddingHorizontal: 14, paddingBottom: 12},
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    marginRight: 14,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
  item: {color: colors.text, fontFamily: FONTS.medium, fontSize: 16},
}));
