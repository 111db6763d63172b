import {useNavigation} from '@react-navigation/native';

import {useSave} from '../../src/hooks/useSave';
import {Button} from '../Button';
import {confirmAction} from '../sheets/confirmAction';
import {FormScreen} from './FormScreen';

/**
 * A FormScreen that saves with `request` and goes back. For a stored record, `removal` is
 * `{id, request, question}`, where `question` is for confirmAction.
 */
export function RemovableFormScreen({form, request, removal, submitLabel, children}) {
  const navigation = useNavigation();
  const save = useSave({form, request, onSuccess: navigation.goBack});
  const removalSave = useSave({request: removal?.request, onSuccess: navigation.goBack});
  const hasSaved = () => save.hasSaved() || removalSave.hasSaved();

  async function confirmRemoval() {
    if (await confirmAction({...removal.question, tone: 'error'})) {
      removalSave.submit(removal.id);
    }
  }

  return (
    <FormScreen form={form} save={{...save, hasSaved}} submitLabel={submitLabel}>
      {children}
      {removal && (
        <Button
          label={removal.question.confirmLabel}
          icon="trash-can-outline"
          variant="tinted"
          tone="error"
          isCompact
          requiresNetwork
          isLoading={removalSave.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}
