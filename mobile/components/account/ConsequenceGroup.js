import {useTranslation} from 'react-i18next';

import {DetailGroup, DetailItem} from '../DetailGroup';

/** Lists what an action does. Each key of `icons` has a `title` and a `detail` under `textKey`. */
export function ConsequenceGroup({textKey, icons}) {
  const {t} = useTranslation('ownership');
  return (
    <DetailGroup title={t('consequences')}>
      {Object.entries(icons).map(([key, icon]) => (
        <DetailItem
          key={key}
          icon={icon}
          tone="secondaryText"
          title={t(`${textKey}.${key}.title`)}
          detail={t(`${textKey}.${key}.detail`)}
        />
      ))}
    </DetailGroup>
  );
}
