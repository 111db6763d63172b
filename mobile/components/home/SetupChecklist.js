import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getSetupProgressQuery} from '../../src/api/businesses';
import {useApiQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {DetailGroup, DetailItem} from '../DetailGroup';

/** Leads a new Owner to their first student, package and schedule. */
export function SetupChecklist() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const progress = useApiQuery(getSetupProgressQuery(useWorkspace().business.id)).data;
  if (!progress || (progress.hasPackage && progress.hasSession)) {
    return null;
  }

  const {firstStudentId: studentId, hasPackage, hasSession} = progress;
  const steps = [
    {screenName: 'AddStudent', icon: 'account-plus-outline', isDone: studentId !== null},
    {screenName: 'AddPackage', icon: 'ticket-outline', isDone: hasPackage, isDisabled: !studentId},
    {
      screenName: 'ScheduleBuilder',
      icon: 'calendar-plus-outline',
      isDone: hasSession,
      isDisabled: !studentId,
    },
  ];
  return (
    <DetailGroup
      title={t('setup.title', {
        doneCount: steps.filter(step => step.isDone).length,
        stepCount: steps.length,
      })}
    >
      {steps.map(({screenName, icon, isDone, isDisabled}) =>
        isDone ? (
          <DetailItem
            key={screenName}
            icon="check"
            tone="success"
            title={t(`setup.${screenName}.done`)}
          />
        ) : (
          <DetailItem
            key={screenName}
            icon={icon}
            title={t(`setup.${screenName}.title`)}
            detail={t(`setup.${screenName}.detail`)}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate(screenName, {studentId})}
          />
        ),
      )}
    </DetailGroup>
  );
}
