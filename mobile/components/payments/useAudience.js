import {useWorkspace} from '../../src/hooks/useWorkspace';

/** Returns `staff` or `parent`: the i18next context for strings that differ between the two. */
export function useAudience() {
  return useWorkspace().membership ? 'staff' : 'parent';
}
