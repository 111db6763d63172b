import {MAX_CSV_BYTES} from '@otterlane/domain/limits';
import {useMutation} from '@tanstack/react-query';

import {importStudents} from '../api/spreadsheets';
import {useServices} from '../services/ServicesContext';
import {useWorkspace} from './useWorkspace';

/** `mutate()` opens the file picker. `data` is `{file, result}`, or null if the user cancels. */
export function useImportPreview() {
  const {filePicker} = useServices();
  const {business} = useWorkspace();
  return useMutation({
    mutationFn: async () => {
      const file = await filePicker.pickFile({maxBytes: MAX_CSV_BYTES});
      return file && {file, result: await importStudents(business.id, {...file, dryRun: true})};
    },
    gcTime: 0,
  });
}
