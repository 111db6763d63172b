import {useTranslation} from 'react-i18next';

import {Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';

/** Chips for what a scheduler should notice about a session. */
export function LessonFlags({session}) {
  const {t} = useTranslation('lessons');
  const flags = [
    session.isUncovered && {
      label: t('flags.uncovered'),
      icon: 'account-alert-outline',
      tone: 'error',
    },
    session.hasConflict && {label: t('flags.conflict'), icon: 'alert-outline', tone: 'warning'},
    session.regularCoachMembershipId && {label: t('flags.substitute'), icon: 'swap-horizontal'},
  ].filter(Boolean);
  return (
    flags.length > 0 && (
      <Row gap={6} isWrapping>
        {flags.map(flag => (
          <StatusChip key={flag.label} {...flag} />
        ))}
      </Row>
    )
  );
}
