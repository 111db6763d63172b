import {useTranslation} from 'react-i18next';

import {StatusChip} from '../StatusChip';
import {STATUS_TONES} from './appearances';

export function LessonStatusChip({session}) {
  const {t} = useTranslation('lessons');
  return <StatusChip label={t(`status.${session.status}`)} tone={STATUS_TONES[session.status]} />;
}
