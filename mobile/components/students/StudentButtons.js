import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Button} from '../Button';
import {Row} from '../layout/Flex';
import {RenewButton} from '../sales/RenewButton';

const SCREEN_BUTTONS = [
  {
    screenName: 'SellPackage',
    labelKey: 'sales:sell',
    icon: 'ticket-outline',
    permission: 'manageInvoices',
  },
  {screenName: 'AddPackage', labelKey: 'package.add', icon: 'plus', permission: 'editStudents'},
  {
    screenName: 'ScheduleBuilder',
    labelKey: 'lessons.add',
    icon: 'calendar-plus-outline',
    permission: 'manageSchedule',
  },
];

/** The frequent actions on an active student, two to a row. */
export function StudentButtons({studentId}) {
  const {t} = useTranslation('students');
  const navigation = useNavigation();
  const {hasPermission} = useWorkspace();
  const buttons = SCREEN_BUTTONS.filter(({permission}) => hasPermission(permission));
  if (buttons.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.row}>
      {hasPermission('manageInvoices') && (
        <RenewButton studentId={studentId} style={styles.button} />
      )}
      {buttons.map(({screenName, labelKey, icon}) => (
        <Button
          key={screenName}
          label={t(labelKey)}
          icon={icon}
          variant="tinted"
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate(screenName, {studentId})}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  button: {flexGrow: 1, flexBasis: '40%'},
});
