import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';

/** One line for a form's footer, where it stays visible while the SubstitutePlan is scrolled away. */
export function SubstitutePlanSummary({sessions, coaches}) {
  const {t} = useTranslation('team');
  const uncoveredCount = sessions.filter(session => session.substituteId === null).length;
  const conflictCount = sessions.filter(session => session.conflictType !== null).length;
  const substitutes = coaches.filter(coach =>
    sessions.some(session => session.substituteId === coach.id),
  );
  const warnings = [
    uncoveredCount > 0 && t('cover.uncoveredWarning', {count: uncoveredCount}),
    conflictCount > 0 && t('cover.conflictWarning', {count: conflictCount}),
  ].filter(Boolean);
  return (
    <AppText
      variant="detailStrong"
      tone={warnings.length > 0 ? 'warning' : 'secondaryText'}
      isCentered
    >
      {warnings.join(' ') ||
        t('cover.summary', {count: substitutes.length, name: substitutes[0]?.name})}
    </AppText>
  );
}
