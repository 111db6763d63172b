import {useTranslation} from 'react-i18next';

import {useShareText} from '../../src/hooks/useShareText';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {
  composeCancelledLessonMessage,
  composeMovedLessonMessage,
} from '../../src/i18n/parentMessages';
import {DetailItem} from '../DetailGroup';

/** For a session that is CANCELLED or RESCHEDULED. */
export function ShareLessonChangeItem({session}) {
  const {t} = useTranslation('cancellations');
  const {business} = useWorkspace();
  const {shareText} = useShareText();
  const text =
    session.status === 'CANCELLED'
      ? composeCancelledLessonMessage(business, session)
      : composeMovedLessonMessage(business, session, session.originalStartsAt);
  return (
    <DetailItem
      icon="share-variant-outline"
      title={t('share.lessonAction')}
      detail={t('share.hint')}
      onPress={() => shareText(text)}
    />
  );
}
