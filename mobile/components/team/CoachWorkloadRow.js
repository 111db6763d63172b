import {useTranslation} from 'react-i18next';

import {StatusChipRow} from '../StatusChipRow';
import {CONFLICT_APPEARANCE, TIME_OFF_APPEARANCE, UNCOVERED_APPEARANCE} from './appearances';
import {CoachRow} from './CoachRow';

/** `coach` is an item of getCoachWorkloadsQuery. */
export function CoachWorkloadRow({coach, ...props}) {
  const {t} = useTranslation('team');
  const {sessionCount, conflictCount, uncoveredCount, locations, hasTimeOff} = coach;
  const detail =
    sessionCount > 0
      ? `${t('lessonCount', {count: sessionCount})} · ${locations.join(', ')}`
      : t('workload.none');
  return (
    <CoachRow coach={coach} detail={detail} {...props}>
      <StatusChipRow
        chips={[
          hasTimeOff && {label: t('status.TIME_OFF'), ...TIME_OFF_APPEARANCE},
          uncoveredCount > 0 && {
            label: t('uncoveredCount', {count: uncoveredCount}),
            ...UNCOVERED_APPEARANCE,
          },
          conflictCount > 0 && {
            label: t('workload.conflicts', {count: conflictCount}),
            ...CONFLICT_APPEARANCE,
          },
        ]}
      />
    </CoachRow>
  );
}
