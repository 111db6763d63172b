import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';

/** The struck-through time that a session had before it was moved. */
export function OriginalTime({session, timezone}) {
  const {t} = useTranslation('lessons');
  const {originalStartsAt, startsAt} = session;
  if (originalStartsAt === null || originalStartsAt === startsAt) {
    return null;
  }
  const time = formatInstant(originalStartsAt, timezone);
  return (
    <AppText aria-label={t('originalTime', {time})} variant="detail" tone="secondaryText" isStruck>
      {time}
    </AppText>
  );
}
