import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getCancellableSessionsQuery} from '../../src/api/cancellations';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {hasMarks} from '../../src/sessionState';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {CheckIcon} from '../CheckIcon';
import {DetailGroup} from '../DetailGroup';
import {PreviewGroup} from '../PreviewGroup';
import {SheetBody} from '../sheets/SheetBody';
import {SheetList} from '../sheets/SheetList';
import {StatusChip} from '../StatusChip';
import {LessonSummaryItem} from './LessonSummaryItem';

// An unmarked session is checked unless its id is listed, and a marked one only if it is listed.
function LessonCheckbox({form, session}) {
  const {t} = useTranslation('cancellations');
  const isMarked = hasMarks(session);
  const fieldName = isMarked ? 'markedSessionIds' : 'excludedSessionIds';
  const listedIds = useWatch({control: form.control, name: fieldName});
  const isListed = listedIds.includes(session.id);
  const isChecked = isMarked ? isListed : !isListed;

  function toggleSession() {
    const ids = isListed ? listedIds.filter(id => id !== session.id) : [...listedIds, session.id];
    form.setValue(fieldName, ids, {shouldDirty: true});
  }

  return (
    <LessonSummaryItem
      session={session}
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckIcon isChecked={isChecked} />}
      trailing={isMarked && <StatusChip label={t('selection.marked')} tone="success" />}
      onPress={toggleSession}
    />
  );
}

function useCancellableSessions(filter) {
  return usePagedQuery(getCancellableSessionsQuery(useWorkspace().business.id, filter));
}

function LessonChecklistSheet({form, filter, onClose}) {
  const {t} = useTranslation('cancellations');
  return (
    <SheetBody
      title={t('selection.title')}
      message={t('selection.sheetHint')}
      footer={<Button label={t('done')} onPress={onClose} />}
      hasOwnList
      onClose={onClose}
    >
      <SheetList
        query={useCancellableSessions(filter)}
        renderItem={session => (
          <DetailGroup>
            <LessonCheckbox form={form} session={session} />
          </DetailGroup>
        )}
      />
    </SheetBody>
  );
}

/** The first sessions that match `filter`, with a sheet for all of them. */
export function LessonChecklist({filter}) {
  const {t} = useTranslation('cancellations');
  const form = useFormContext();
  return (
    <PreviewGroup
      title={t('selection.title')}
      query={useCancellableSessions(filter)}
      renderItem={session => <LessonCheckbox form={form} session={session} />}
      emptyIcon="calendar-blank-outline"
      emptyMessage={t('selection.empty')}
      onSeeAll={() => openSheet(LessonChecklistSheet, {form, filter})}
    />
  );
}
