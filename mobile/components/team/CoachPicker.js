import {useApiQuery} from '../../src/hooks/useApiQuery';
import {SheetBody} from '../sheets/SheetBody';
import {CoachAvailability} from './CoachAvailability';
import {CoachRow} from './CoachRow';
import {CoachSearchList} from './CoachSearchList';

/**
 * Lists the coaches of an availability `queryDefinition`, best match first. Calls `onSelect` with a
 * coach's id, or with null for `nullOption` (`{title, detail, icon}`). `currentId` already teaches
 * the sessions. `pinnedId` is listed first, so that a default selection is never out of view.
 */
export function CoachPicker({
  queryDefinition,
  selectedId,
  currentId,
  pinnedId,
  excludedId,
  nullOption,
  hasMultipleSessions,
  onSelect,
}) {
  const availabilityQuery = useApiQuery(queryDefinition, {
    select: ({items}) => ({
      items: items
        .filter(coach => coach.id !== excludedId)
        .sort((first, second) => Number(second.id === pinnedId) - Number(first.id === pinnedId)),
    }),
    // A cached ranking would reorder while the user is choosing, once it is refreshed.
    gcTime: 0,
  });
  const getRowProps = id => ({isSelected: id === selectedId, onPress: () => onSelect(id)});
  return (
    <CoachSearchList
      query={availabilityQuery}
      header={nullOption && <CoachRow {...nullOption} {...getRowProps(null)} />}
      renderCoach={coach => (
        <CoachRow coach={coach} {...getRowProps(coach.id)}>
          <CoachAvailability
            coach={coach}
            isCurrent={coach.id === currentId}
            isExpanded={coach.id === selectedId}
            hasMultipleSessions={hasMultipleSessions}
          />
        </CoachRow>
      )}
    />
  );
}

/** For openSheet. A CoachPicker that closes with the selection. */
export function CoachPickerSheet({title, message, onClose, ...props}) {
  return (
    <SheetBody title={title} message={message} hasOwnList onClose={onClose}>
      <CoachPicker onSelect={onClose} {...props} />
    </SheetBody>
  );
}
