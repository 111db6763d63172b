import {useState} from 'react';

import {updatePermissions} from '../../src/api/team';
import {useSave} from '../../src/hooks/useSave';
import {PermissionGroup} from './PermissionGroup';

/** Each toggle saves at once. It shows its new value while saving, and reverts if that fails. */
export function MemberPermissions({member}) {
  const [submittedChanges, setSubmittedChanges] = useState({});
  const save = useSave({
    request: (changes, options) => updatePermissions(member.id, changes, options),
  });
  const pendingChanges = save.isPending ? submittedChanges : {};

  function saveChange(change) {
    const changes = {...pendingChanges, ...change};
    setSubmittedChanges(changes);
    save.submit(changes);
  }

  return (
    <PermissionGroup
      permissions={{...member.permissions, ...pendingChanges}}
      onChange={saveChange}
      requiresNetwork
    />
  );
}
