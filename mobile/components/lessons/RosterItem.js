import {OUTCOMES} from '@otterlane/domain/schemas/attendance';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';
import {Monogram} from '../Monogram';
import {SyncStatusLabel} from '../offline/SyncStatusLabel';
import {chooseOption} from '../sheets/chooseOption';
import {StatusChip} from '../StatusChip';
import {useBalanceSummary} from '../students/useBalanceSummary';
import {OUTCOME_APPEARANCES} from './appearances';

function BalanceText({student}) {
  const {label, tone} = useBalanceSummary(student);
  return (
    <AppText variant="caption" tone={tone === 'success' ? 'secondaryText' : tone}>
      {label}
    </AppText>
  );
}

/**
 * A student on a session's roster. Pressing it offers the outcomes, followed by `extraOptions`,
 * which are options of chooseOption with an `onChoose` function.
 */
export function RosterItem({session, student, markStudents, extraOptions = []}) {
  const {t} = useTranslation('lessons');
  const canMark = useWorkspace().hasPermission('markAttendance') && session.status !== 'CANCELLED';
  const outcomeOptions = [
    ...OUTCOMES.map(value => ({
      value,
      label: t(`outcome.${value}`),
      detail: t(`outcomeHint.${value}`),
      ...OUTCOME_APPEARANCES[value],
    })),
    student.outcome && {value: null, label: t('attendance.clear'), icon: 'undo'},
  ];
  const options = [
    ...(canMark ? outcomeOptions : []),
    ...extraOptions.map(({onChoose, ...option}) => option),
  ];

  async function chooseAction() {
    const value = await chooseOption({
      title: student.name,
      options,
      selectedValue: student.outcome,
    });
    const extraOption = extraOptions.find(option => option.value === value);
    if (extraOption) {
      extraOption.onChoose();
    } else if (value !== undefined) {
      markStudents([student], value);
    }
  }

  const trailing = student.outcome ? (
    <StatusChip label={t(`outcome.${student.outcome}`)} {...OUTCOME_APPEARANCES[student.outcome]} />
  ) : (
    options.length > 0 && <Icon name="dots-horizontal" />
  );
  return (
    <DetailItem
      leading={<Monogram name={student.name} size={34} />}
      title={student.name}
      trailing={trailing}
      isDense
      onPress={options.length > 0 ? chooseAction : undefined}
    >
      <Row isWrapping style={styles.statusRow}>
        {student.remainingCredits !== undefined && <BalanceText student={student} />}
        {student.syncStatus && <SyncStatusLabel syncStatus={student.syncStatus} />}
      </Row>
      {student.isAbsenceReported && (
        <AppText variant="captionStrong" tone="warning">
          {[t('roster.absenceReported'), student.absenceNote].filter(Boolean).join(': ')}
        </AppText>
      )}
      {student.isAutoMarked && (
        <AppText variant="caption" tone="secondaryText">
          {t('roster.autoMarked')}
        </AppText>
      )}
    </DetailItem>
  );
}

const styles = StyleSheet.create({statusRow: {rowGap: 0}});
