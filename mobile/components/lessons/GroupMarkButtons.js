import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {hasMarks, needsMarks} from '../../src/sessionState';
import {createStylesHook} from '../../src/theme';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';

/** Marks the unmarked students who are expected, or once none is left, those reported absent. */
export function GroupMarkButtons({session, markStudents, onCancel}) {
  const {t} = useTranslation('lessons');
  const styles = useStyles();
  const {hasPermission} = useWorkspace();
  const unmarkedStudents = session.students.filter(student => student.outcome === null);
  const expectedStudents = unmarkedStudents.filter(student => !student.isAbsenceReported);
  const hasExpectedStudents = expectedStudents.length > 0;
  const students = hasExpectedStudents ? expectedStudents : unmarkedStudents;
  const defaultOutcome = hasExpectedStudents ? 'ATTENDED' : 'EXCUSED';
  const canMark = hasPermission('markAttendance');
  const canCancel = hasPermission('manageSchedule') && onCancel !== undefined && !hasMarks(session);
  if (!needsMarks(session) || (!canMark && !canCancel)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ButtonRow>
        {canMark && (
          <Button
            label={t(`outcome.${defaultOutcome}`)}
            isCompact
            style={styles.button}
            onPress={() => markStudents(students, defaultOutcome)}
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
