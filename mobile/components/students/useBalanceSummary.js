import {LOW_CREDIT_THRESHOLD} from '@otterlane/domain/credits';
import {useTranslation} from 'react-i18next';

/** Returns the `label` and `tone` of a student's balance. */
export function useBalanceSummary({remainingCredits, owedLessons}) {
  const {t} = useTranslation('students');
  if (owedLessons > 0) {
    return {label: t('balance.owes', {count: owedLessons}), tone: 'error'};
  }
  const tone = remainingCredits <= LOW_CREDIT_THRESHOLD ? 'warning' : 'success';
  return {label: t('balance.left', {count: remainingCredits}), tone};
}
