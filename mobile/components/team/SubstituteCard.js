import {useTranslation} from 'react-i18next';

import {getSessionAvailabilityQuery} from '../../src/api/assignment';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {describeSessionTime} from '../../src/i18n/describeSession';
import {openSheet} from '../../src/stores/sheetStore';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {Row} from '../layout/Flex';
import {Monogram} from '../Monogram';
import {UNCOVERED_APPEARANCE} from './appearances';
import {AvailabilityChip} from './CoachAvailability';
import {CoachPickerSheet} from './CoachPicker';

/** A session from applySubstituteOverrides, with its `substitute` if it has one. */
export function SubstituteCard({session, substitute, absentCoachId, onChange}) {
  const {t} = useTranslation('team');
  const time = describeSessionTime(session, useWorkspace().business.timezone);

  async function chooseSubstitute() {
    const substituteId = await openSheet(CoachPickerSheet, {
      title: t('cover.chooseSubstitute'),
      message: `${time} · ${session.location}`,
      queryDefinition: getSessionAvailabilityQuery(session.id, 'THIS_ONLY'),
      selectedId: session.substituteId,
      excludedId: absentCoachId,
      nullOption: {
        icon: 'clock-outline',
        title: t('cover.decideLater'),
        detail: t('cover.staysFlagged'),
      },
    });
    if (substituteId !== undefined) {
      onChange(substituteId);
    }
  }

  return (
    <DetailGroup>
      <DetailItem
        title={time}
        detail={`${session.studentNames.join(', ')} · ${session.location}`}
      />
      {substitute ? (
        <DetailItem
          leading={<Monogram name={substitute.name} colorIndex={substitute.colorIndex} size={32} />}
          title={substitute.name}
          trailing={
            <Row gap={2}>
              <AvailabilityChip conflictType={session.conflictType} />
              <Icon name="chevron-down" />
            </Row>
          }
          isDense
          onPress={chooseSubstitute}
        />
      ) : (
        <DetailItem
          leading={<IconTile {...UNCOVERED_APPEARANCE} isRound />}
          title={t(session.proposedCoachId ? 'cover.noSubstitute' : 'cover.nobodyFree')}
          detail={t('cover.staysFlagged')}
          trailing={<Icon name="chevron-down" />}
          isDense
          onPress={chooseSubstitute}
        />
      )}
    </DetailGroup>
  );
}
