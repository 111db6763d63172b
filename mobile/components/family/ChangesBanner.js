import {formatInstant} from '@otterlane/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Callout} from '../Callout';

const MAX_LISTED_CHANGES = 3;

/** Summarises `changes`, each of which covers one child's sessions that changed in the same way. */
export function ChangesBanner({changes, hasChildNames}) {
  const {t} = useTranslation('parent');
  const navigation = useNavigation();
  const unlistedCount = changes.length - MAX_LISTED_CHANGES;
  return (
    <Callout
      icon="calendar-alert-outline"
      tone="warning"
      title={t('changes.title')}
      onPress={() => navigation.navigate('Schedule')}
    >
      {changes.slice(0, MAX_LISTED_CHANGES).map(change => (
        <AppText key={change.id} variant="detail">
          {hasChildNames && <AppText variant="detailStrong">{`${change.studentName} · `}</AppText>}
          {t(`changes.${change.type}`, {
            count: change.sessionCount,
            time: formatInstant(change.startsAt, change.timezone),
            coachName: change.coachName,
          })}
        </AppText>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="detail">{t('changes.more', {count: unlistedCount})}</AppText>
      )}
    </Callout>
  );
}
