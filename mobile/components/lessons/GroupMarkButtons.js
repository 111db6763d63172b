import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {createStylesHook} from '../../src/theme';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';

/** Marks every unmarked student, except one whose parent reported an absence. */
export function GroupMarkButtons({session, markStudents, onCancel}) {
  const {t} = useTranslation('lessons');
  const styles = useStyles();
  const {hasPermission} = useWorkspace();
  const students = session.students.filter(
    student => student.outcome === null && !student.isAbsenceReported,
  );
  const canMark = hasPermission('markAttendance') && students.length > 0;
  const canCancel = hasPermission('manageSchedule') && onCancel !== undefined;
  if (['CANCELLED', 'COMPLETED'].includes(session.status) || (!canMark && !canCancel)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ButtonRow>
        {canMark && (
          <Button
            label={t('outcome.ATTENDED')}
            isCompact
            style={styles.button}
            onPress={() => markStudents(students, 'ATTENDED')}
          />
        )}
        {canMark && (
          <Button
            label={t('outcome.NO_SHOW')}
            variant="tinted"
            tone="warning"
            isCompact
            style={styles.button}
            onPress={() => markStudents(students, 'NO_SHOW')}
          />
        )}
        {canCancel && (
          <Button
            label={t('status.CANCELLED')}
            variant="tinted"
            tone="secondaryText"
            isCompact
            style={styles.button}
            requiresNetwork
            onPress={onCancel}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {padding: 12, borderTopWidth: 1, borderTopColor: colors.border},
  button: {minHeight: 48, paddingHorizontal: 6},
}));
