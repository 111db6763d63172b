import {formatInstant} from '@otterlane/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getUncoveredSummaryQuery} from '../../src/api/assignment';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';
import {UNCOVERED_APPEARANCE} from './appearances';

export function CoverageCallout() {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {business} = useWorkspace();
  const summary = useApiQuery(getUncoveredSummaryQuery(business.id)).data;
  if (!summary?.sessionCount) {
    return null;
  }
  const count = summary.sessionCount;
  const time = formatInstant(summary.firstStartsAt, business.timezone);
  return (
    <Callout
      {...UNCOVERED_APPEARANCE}
      title={t('uncovered.calloutTitle', {count})}
      message={t('uncovered.calloutMessage', {count, time})}
      onPress={() => navigation.navigate('UncoveredLessons')}
    />
  );
}
