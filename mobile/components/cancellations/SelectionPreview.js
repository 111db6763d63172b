import {useTranslation} from 'react-i18next';

import {Callout} from '../Callout';
import {StatTiles} from '../StatTiles';
import {LessonChecklist} from './LessonChecklist';

function SelectionCounts({preview: {sessionCount, studentCount, familyCount}}) {
  const {t} = useTranslation('cancellations');
  return (
    <StatTiles
      stats={[
        {label: t('selection.lessons', {count: sessionCount}), value: sessionCount},
        {label: t('selection.students', {count: studentCount}), value: studentCount},
        {label: t('selection.families', {count: familyCount}), value: familyCount},
      ]}
    />
  );
}

function SelectionNotes({preview}) {
  const {t} = useTranslation('cancellations');
  const describeCount = (key, count) => count > 0 && t(key, {count});
  const markedWarning = describeCount('selection.selectedMarked', preview.selectedMarkedCount);
  const notes = [
    describeCount('selection.skippedMarked', preview.skippedMarkedCount),
    describeCount('selection.notice', preview.sessionCount),
    describeCount('selection.unnotified', preview.unnotifiedStudentCount),
    describeCount('closure.replacements', preview.replacementCount),
  ].filter(Boolean);
  return (
    <>
      {markedWarning && <Callout tone="warning" icon="alert-outline" message={markedWarning} />}
      {notes.length > 0 && <Callout message={notes.join(' ')} />}
    </>
  );
}

/** What the enclosing form would cancel. `preview` is undefined until it has loaded. */
export function SelectionPreview({filter, preview}) {
  return (
    <>
      {preview && <SelectionCounts preview={preview} />}
      <LessonChecklist filter={filter} />
      {preview && <SelectionNotes preview={preview} />}
    </>
  );
}

/** The count for a submit label. It is 0 while the preview on screen is of an earlier selection. */
export function getConfirmedSessionCount(previewQuery) {
  return previewQuery.isPlaceholderData ? 0 : (previewQuery.data?.sessionCount ?? 0);
}
