import {groupByKey} from '@otterlane/domain/collections';
import {formatInstant} from '@otterlane/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Callout} from '../Callout';
import {Column} from '../layout/Flex';

const MAX_LISTED_CHANGES = 3;

function ChildChanges({changes, hasChildName}) {
  const {t} = useTranslation('parent');
  return (
    <Column gap={2}>
      {hasChildName && (
        <AppText variant="action" numberOfLines={1}>
          {changes[0].studentName}
        </AppText>
      )}
      {changes.map(({type, sessionCount, startsAt, timezone, coachName}) => (
        <AppText key={type} variant="detail">
          {t(`changes.${type}`, {
            count: sessionCount,
            time: formatInstant(startsAt, timezone),
            coachName,
          })}
        </AppText>
      ))}
    </Column>
  );
}

/** Summarises `changes`, each of which covers one child's sessions that changed in the same way. */
export function ChangesBanner({changes, hasChildNames}) {
  const {t} = useTranslation('parent');
  const navigation = useNavigation();
  const changesByChild = groupByKey(
    changes.slice(0, MAX_LISTED_CHANGES),
    change => change.studentId,
  );
  const unlistedCount = changes.length - MAX_LISTED_CHANGES;
  return (
    <Callout
      icon="calendar-alert-outline"
      tone="warning"
      title={t('changes.title')}
      onPress={() => navigation.navigate('Schedule')}
    >
      {[...changesByChild].map(([studentId, childChanges]) => (
        <ChildChanges key={studentId} changes={childChanges} hasChildName={hasChildNames} />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="detailStrong" tone="warning">
          {t('changes.more', {count: unlistedCount})}
        </AppText>
      )}
    </Callout>
  );
}
