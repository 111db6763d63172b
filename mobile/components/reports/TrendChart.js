import {formatDateAs} from '@otterlane/domain/dateFormats';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

import {getTint, TEXT_VARIANTS, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ChoiceChips} from '../ChoiceChips';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';

const CHART_HEIGHT = 130;
const BAR_GAP = 8;
// Leaves room for the label above the tallest bar.
const HEADROOM_FACTOR = 1.15;

/** `S$840`, `S$1.2k`, `S$125k` */
function formatCompactMoney(cents) {
  const dollars = Math.round(cents / 100);
  const thousands = dollars / 1000;
  return dollars < 1000 ? `S$${dollars}` : `S$${thousands.toFixed(thousands < 10 ? 1 : 0)}k`;
}

const METRIC_FORMATS = {collectedCents: formatCompactMoney, sessionsCompleted: String};

/** One bar per week of `trend`. The last is the selected week, and a tap selects another. */
export function TrendChart({trend, onSelectWeek}) {
  const {t} = useTranslation('reports');
  const {colors} = useAppTheme();
  const [metric, setMetric] = useState('collectedCents');
  const [width, setWidth] = useState(0);
  const formatValue = METRIC_FORMATS[metric];
  const columnWidth = width / trend.length;
  const bars = trend.map(week => ({
    value: week[metric],
    label: formatDateAs(week.weekStart, 'D MMM'),
    frontColor: week === trend.at(-1) ? colors.primary : getTint(colors.primary),
    topLabelComponent: () => (
      <AppText
        variant="chartLabel"
        allowFontScaling={false}
        isCentered
        style={{width: columnWidth}}
      >
        {formatValue(week[metric])}
      </AppText>
    ),
    onPress: () => onSelectWeek(week.weekStart),
  }));

  return (
    <Column gap={8}>
      <GroupHeading title={t('trend.title', {count: trend.length})} />
      <Card>
        <ChoiceChips
          options={Object.keys(METRIC_FORMATS).map(value => ({value, label: t(`trend.${value}`)}))}
          value={metric}
          onChange={setMetric}
        />
        <View
          accessible
          role="img"
          aria-label={bars.map(bar => `${bar.label}: ${formatValue(bar.value)}`).join(', ')}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <BarChart
              data={bars}
              width={width}
              height={CHART_HEIGHT}
              maxValue={Math.max(1, ...bars.map(bar => bar.value)) * HEADROOM_FACTOR}
              barWidth={columnWidth - BAR_GAP}
              spacing={BAR_GAP}
              initialSpacing={BAR_GAP / 2}
              endSpacing={0}
              barBorderTopLeftRadius={8}
              barBorderTopRightRadius={8}
              xAxisColor={colors.border}
              xAxisLabelTextStyle={{...TEXT_VARIANTS.chartLabel, color: colors.secondaryText}}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disableScroll
            />
          )}
        </View>
      </Card>
    </Column>
  );
}
