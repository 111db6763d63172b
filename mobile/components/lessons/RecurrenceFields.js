import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {createStylesHook, MIN_TOUCH_SIZE} from '../../src/theme';
import {AppText} from '../AppText';
import {DateField} from '../form/DateTimeFields';
import {FieldFrame} from '../form/FieldFrame';
import {NumberField} from '../form/NumberField';
import {SegmentedField} from '../form/SegmentedField';
import {ToggleField} from '../form/ToggleField';
import {Row} from '../layout/Flex';
import {Touchable} from '../Touchable';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function WeekdaysField() {
  const {t} = useTranslation('lessons');
  const styles = useStyles();
  const {field, fieldState} = useController({name: 'weekdays'});
  return (
    <FieldFrame label={t('builder.weekdays')} error={fieldState.error}>
      <Row gap={5} isWrapping>
        {WEEKDAYS.map(weekday => {
          const isChecked = field.value.includes(weekday);
          const toggledWeekdays = isChecked
            ? field.value.filter(value => value !== weekday)
            : [...field.value, weekday];
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => field.onChange(toggledWeekdays)}
              style={[styles.weekday, isChecked && styles.checkedWeekday]}
            >
              <AppText
                variant="detailStrong"
                tone={isChecked ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`weekday.${weekday}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function RecurrenceFields() {
  const {t} = useTranslation('lessons');
  const [endRule, startDate] = useWatch({name: ['endRule', 'startDate']});
  const endOptions = ['NEVER', 'DATE', 'COUNT'].map(value => ({
    value,
    label: t(`builder.endRule.${value}`),
  }));
  return (
    <>
      <WeekdaysField />
      <SegmentedField name="endRule" label={t('builder.endRule.label')} options={endOptions} />
      {endRule === 'DATE' && (
        <DateField name="endDate" label={t('builder.endDate')} minimumDate={startDate} />
      )}
      {endRule === 'COUNT' && (
        <NumberField name="occurrences" label={t('builder.occurrences')} icon="counter" />
      )}
      <ToggleField
        name="skipFifthWeek"
        title={t('builder.skipFifthWeek')}
        detail={t('builder.skipFifthWeekHint')}
      />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  weekday: {
    width: MIN_TOUCH_SIZE + 1,
    height: MIN_TOUCH_SIZE + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 23,
    backgroundColor: colors.card,
  },
  checkedWeekday: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
