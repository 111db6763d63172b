import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getSubstitutesQuery} from '../../src/api/assignment';
import {openSheet} from '../../src/stores/sheetStore';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {CoachPickerSheet} from './CoachPicker';
import {SubstituteCard} from './SubstituteCard';

const PAGE_SIZE = 25;

/** Edits the `overrides` that applySubstituteOverrides has applied to `sessions`. */
export function SubstitutePlan({timeOff, sessions, coaches, overrides, onChange}) {
  const {t} = useTranslation('team');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasOverrides = sessions.some(session => session.substituteId !== session.proposedCoachId);

  async function chooseSubstituteForAll() {
    const substituteId = await openSheet(CoachPickerSheet, {
      title: t('cover.oneForAll'),
      message: t('cover.title', {count: sessions.length}),
      queryDefinition: getSubstitutesQuery(timeOff),
      hasMultipleSessions: true,
    });
    if (substituteId) {
      onChange(Object.fromEntries(sessions.map(session => [session.id, substituteId])));
    }
  }

  if (sessions.length === 0) {
    return <Callout icon="check-circle-outline" tone="success" message={t('cover.noLessons')} />;
  }
  return (
    <Column gap={10}>
      <GroupHeading
        title={t('cover.title', {count: sessions.length})}
        action={hasOverrides && {label: t('cover.reset'), onPress: () => onChange({})}}
      />
      {sessions.length > 1 && (
        <Button
          label={t('cover.oneForAll')}
          icon="account-check-outline"
          variant="tinted"
          isCompact
          onPress={chooseSubstituteForAll}
        />
      )}
      {sessions.slice(0, visibleCount).map(session => (
        <SubstituteCard
          key={session.id}
          session={session}
          substitute={coaches.find(coach => coach.id === session.substituteId)}
          absentCoachId={timeOff.membershipId}
          onChange={substituteId => onChange({...overrides, [session.id]: substituteId})}
        />
      ))}
      {sessions.length > visibleCount && (
        <Button
          label={t('cover.showMore')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
