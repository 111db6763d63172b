import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getReplacementsQuery} from '../../src/api/assignment';
import {deactivateCoach} from '../../src/api/team';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {GroupHeading} from '../GroupHeading';
import {SheetBody} from '../sheets/SheetBody';
import {CoachPicker} from './CoachPicker';

export function DeactivateCoachSheet({member, onClose}) {
  const {t} = useTranslation('team');
  const ownerId = useWorkspace().membership.id;
  const [replacementMembershipId, selectReplacement] = useState(ownerId);
  const {id, name, upcomingSessionCount} = member;
  const hasSessions = upcomingSessionCount > 0;
  const save = useSave({
    request: (input, options) => deactivateCoach(id, input, options),
    successMessage: t('deactivate.done', {name}),
    onSuccess: onClose,
  });
  const submitButton = (
    <Button
      label={t(hasSessions ? 'deactivate.submitWithHandover' : 'deactivate.submit')}
      tone="error"
      isLoading={save.isPending}
      requiresNetwork
      onPress={() => save.submit({replacementMembershipId})}
    />
  );
  return (
    <SheetBody
      title={t('deactivate.title', {name})}
      message={t('deactivate.message')}
      footer={submitButton}
      hasOwnList={hasSessions}
      onClose={onClose}
    >
      {hasSessions && (
        <>
          <GroupHeading title={t('deactivate.handover', {count: upcomingSessionCount})} />
          <CoachPicker
            queryDefinition={getReplacementsQuery(id)}
            selectedId={replacementMembershipId}
            pinnedId={ownerId}
            hasMultipleSessions={upcomingSessionCount > 1}
            onSelect={selectReplacement}
          />
        </>
      )}
    </SheetBody>
  );
}
