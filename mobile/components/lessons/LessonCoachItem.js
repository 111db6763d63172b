import {formatInstant} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../src/hooks/useIsOnline';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {openSheet} from '../../src/stores/sheetStore';
import {AppText} from '../AppText';
import {DetailItem} from '../DetailGroup';
import {Monogram} from '../Monogram';
import {AssignCoachSheet} from '../team/AssignCoachSheet';

/** A session's coach and their last change, with the ways to change them again. */
export function LessonCoachItem({session}) {
  const {t} = useTranslation('team');
  const {business, hasPermission} = useWorkspace();
  const {coachName, regularCoachName, coachChangedAt, coachChangedByName, status} = session;
  const canAssign =
    useIsOnline() &&
    hasPermission('manageSchedule') &&
    !['CANCELLED', 'COMPLETED'].includes(status);
  const openAssignSheet = initialCoachId =>
    openSheet(AssignCoachSheet, {initialSession: session, initialCoachId});
  return (
    <>
      <DetailItem
        leading={<Monogram name={coachName} colorIndex={session.coachColorIndex} size={32} />}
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
        onPress={canAssign ? openAssignSheet : undefined}
      />
      {canAssign && regularCoachName && (
        <DetailItem
          icon="undo"
          title={t('assign.returnTo', {name: regularCoachName})}
          onPress={() => openAssignSheet(session.regularCoachMembershipId)}
        />
      )}
    </>
  );
}
