import {formatDay} from '@otterlane/domain/dateFormats';
import {listUniqueValues} from '@otterlane/domain/collections';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {removeTimeOff} from '../../src/api/assignment';
import {useSave} from '../../src/hooks/useSave';
import {ListRow} from '../ListRow';
import {Monogram} from '../Monogram';
import {chooseOption} from '../sheets/chooseOption';
import {StatusChipRow} from '../StatusChipRow';
import {UNCOVERED_APPEARANCE} from './appearances';

/** Pressing the row offers to cover its sessions or to remove it. */
export function TimeOffRow({timeOff}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {membershipId, coachName, startDate, endDate, coveredCount, uncoveredCount} = timeOff;
  const dateRangeText = listUniqueValues([startDate, endDate]).map(formatDay).join(' – ');
  const save = useSave({
    request: (input, options) => removeTimeOff(timeOff.id, input, options),
    successMessage: t('timeOff.removed'),
  });

  async function chooseAction() {
    const options = [
      uncoveredCount > 0 && {
        value: 'COVER',
        icon: 'account-switch-outline',
        label: t('timeOff.findCover'),
        detail: t('uncovered.calloutTitle', {count: uncoveredCount}),
      },
      coveredCount > 0 && {
        value: 'RETURN',
        icon: 'undo',
        tone: 'error',
        label: t('timeOff.removeAndReturn'),
        detail: t('timeOff.returnDetail', {count: coveredCount}),
      },
      {
        value: 'REMOVE',
        icon: 'trash-can-outline',
        tone: 'error',
        label: t('timeOff.remove'),
        detail: coveredCount > 0 && t('timeOff.removeDetail'),
      },
    ];
    const action = await chooseOption({title: coachName, message: dateRangeText, options});
    if (action === 'COVER') {
      navigation.navigate('AddTimeOff', {membershipId, startDate, endDate});
    } else if (action) {
      save.submit({returnSessions: action === 'RETURN'});
    }
  }

  return (
    <ListRow
      leading={<Monogram name={coachName} colorIndex={timeOff.coachColorIndex} />}
      title={coachName}
      detail={dateRangeText}
      isDisabled={save.isPending}
      onPress={chooseAction}
    >
      <StatusChipRow
        chips={[
          uncoveredCount > 0 && {
            label: t('uncoveredCount', {count: uncoveredCount}),
            ...UNCOVERED_APPEARANCE,
          },
          coveredCount > 0 && {
            label: t('timeOff.coveredCount', {count: coveredCount}),
            icon: 'check',
            tone: 'success',
          },
        ]}
      />
    </ListRow>
  );
}
