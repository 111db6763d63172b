import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {restoreSession} from '../../src/api/sessions';
import {useSave} from '../../src/hooks/useSave';
import {hasMarks} from '../../src/sessionState';
import {openSheet} from '../../src/stores/sheetStore';
import {ShareLessonChangeItem} from '../cancellations/ShareLessonChangeItem';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {CancelLessonSheet} from './CancelLessonSheet';

export function LessonActions({session}) {
  const {t} = useTranslation('lessons');
  const navigation = useNavigation();
  const isMarked = hasMarks(session);
  const save = useSave({
    request: (input, options) => restoreSession(session.id, input, options),
    successMessage: t('restore.done'),
  });

  if (session.status === 'CANCELLED') {
    return (
      <DetailGroup>
        <ShareLessonChangeItem session={session} />
        <DetailItem
          icon="restore"
          title={t('restore.action')}
          detail={t('restore.hint')}
          requiresNetwork
          isDisabled={save.isPending}
          onPress={() => save.submit({version: session.version})}
        />
      </DetailGroup>
    );
  }
  return (
    <DetailGroup>
      {session.status === 'RESCHEDULED' && <ShareLessonChangeItem session={session} />}
      <DetailItem
        icon="calendar-clock-outline"
        title={t('reschedule.title')}
        detail={isMarked && t('reschedule.markedHint')}
        isDisabled={isMarked}
        onPress={() => navigation.navigate('Reschedule', {sessionId: session.id})}
      />
      <DetailItem
        icon="calendar-remove-outline"
        tone="error"
        title={t('cancel.title')}
        onPress={() => openSheet(CancelLessonSheet, {session})}
      />
    </DetailGroup>
  );
}
