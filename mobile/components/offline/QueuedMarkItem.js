import {useTranslation} from 'react-i18next';

import {DetailItem} from '../DetailGroup';
import {OUTCOME_APPEARANCES} from '../lessons/appearances';
import {Monogram} from '../Monogram';
import {StatusChip} from '../StatusChip';

export function QueuedMarkItem({mark: {name, outcome}, detail}) {
  const {t} = useTranslation('offline');
  const chipProps = outcome
    ? {label: t(`lessons:outcome.${outcome}`), ...OUTCOME_APPEARANCES[outcome]}
    : {label: t('markRemoved'), icon: 'undo', tone: 'secondaryText'};
  return (
    <DetailItem
      leading={<Monogram name={name} size={34} />}
      title={name}
      detail={detail}
      trailing={<StatusChip {...chipProps} />}
      isDense
    />
  );
}
