import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CoachWorkloadSheet} from '../../components/team/CoachWorkloadSheet';
import {openSheet} from '../stores/sheetStore';
import {useWorkspace} from './useWorkspace';

/** Returns a function that asks for a coach, then opens their time off form. */
export function useAddTimeOff() {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {today} = useWorkspace();

  return async function addTimeOff() {
    const membershipId = await openSheet(CoachWorkloadSheet, {
      title: t('timeOff.chooseCoach'),
      message: t('timeOff.chooseCoachMessage'),
      dateRange: {from: today, to: today},
      isActiveOnly: true,
    });
    if (membershipId) {
      navigation.navigate('AddTimeOff', {membershipId});
    }
  };
}
