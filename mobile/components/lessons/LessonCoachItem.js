import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {useAssignCoach} from '../../src/hooks/useAssignCoach';
import {useIsOnline} from '../../src/hooks/useIsOnline';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {DetailItem} from '../DetailGroup';
import {AssignCoachSheet} from '../team/AssignCoachSheet';

function RegularCoachItem({session}) {
  const {t} = useTranslation('team');
  const save = useAssignCoach(session.id);
  const {version, regularCoachMembershipId: coachMembershipId, regularCoachName: name} = session;
  return (
    <DetailItem
      icon="undo"
      title={t('assign.returnTo', {name})}
      detail={t('assign.returnDetail')}
      isDisabled={save.isPending}
      onPress={() => save.submit({version, coachMembershipId, scope: 'THIS_ONLY'})}
    />
  );
}

/** A session's coach and their last change, with the ways to change them again. */
export function LessonCoachItem({session}) {
  const {t} = useTranslation('team');
  const {business, hasPermission} = useWorkspace();
  const {coachName, regularCoachName, coachChangedAt, coachChangedByName, status} = session;
  const canAssign =
    useIsOnline() &&
    hasPermission('manageSchedule') &&
    !['CANCELLED', 'COMPLETED'].includes(status);
  return (
    <>
      <DetailItem
        leading={<Avatar name={coachName} colorIndex={session.coachColorIndex} size={32} />}
        label={
          regularCoachName
            ? t('assign.substituteFor', {name: regularCoachName})
            : t('lessons:fields.coach')
        }
        title={coachName}
        detail={
          coachChangedByName &&
          t('assign.changedBy', {
            name: coachChangedByName,
            time: formatInstant(coachChangedAt, business.timezone),
          })
        }
        trailing={
          canAssign && (
            <AppText variant="action" tone="primary">
              {t(session.isUncovered ? 'timeOff.findCover' : 'assign.change')}
            </AppText>
          )
        }
        onPress={
          canAssign ? () => openSheet(AssignCoachSheet, {initialSession: session}) : undefined
        }
      />
      {canAssign && regularCoachName && <RegularCoachItem session={session} />}
    </>
  );
}
