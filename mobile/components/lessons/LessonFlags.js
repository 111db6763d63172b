import {useTranslation} from 'react-i18next';

import {StatusChipRow} from '../StatusChipRow';
import {CONFLICT_APPEARANCE, UNCOVERED_APPEARANCE} from '../team/appearances';

/** Chips for what a scheduler should notice about a session. */
export function LessonFlags({session}) {
  const {t} = useTranslation('lessons');
  return (
    <StatusChipRow
      chips={[
        session.isUncovered && {label: t('flags.uncovered'), ...UNCOVERED_APPEARANCE},
        session.hasConflict && {label: t('flags.conflict'), ...CONFLICT_APPEARANCE},
        session.regularCoachMembershipId && {label: t('flags.substitute'), icon: 'swap-horizontal'},
      ]}
    />
  );
}
