import {useTranslation} from 'react-i18next';

import {formatHours} from '../../src/i18n/describeSession';
import {AppText} from '../AppText';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Monogram} from '../Monogram';

export function CoachTotalsGroup({coaches}) {
  const {t} = useTranslation('reports');
  return (
    <DetailGroup title={t('coaches.title')}>
      {coaches.map(({id, name, colorIndex, sessionCount, minuteCount}) => (
        <DetailItem
          key={id}
          leading={<Monogram name={name} colorIndex={colorIndex} size={36} />}
          title={name}
          detail={t('lessonCount', {count: sessionCount})}
          trailing={
            <AppText variant="rowTitle">
              {t('coaches.hours', {hourCount: formatHours(minuteCount)})}
            </AppText>
          }
        />
      ))}
      {coaches.length === 0 && (
        <DetailItem icon="swim" tone="secondaryText" detail={t('coaches.empty')} />
      )}
    </DetailGroup>
  );
}
