import {formatInstantTime} from '@otterlane/domain/dateFormats';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useOpenLesson} from '../../src/hooks/useOpenLesson';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {joinStudentNames} from '../../src/i18n/describeSession';
import {getAccentColor, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column, Row} from '../layout/Flex';
import {LessonFlags} from './LessonFlags';
import {LessonLocation} from './LessonLocation';
import {LessonStatusChip} from './LessonStatusChip';
import {OriginalTime} from './OriginalTime';

export const LessonRow = memo(function LessonRow({session}) {
  const {t} = useTranslation('lessons');
  const {timezone} = useWorkspace().business;
  const coachColor = getAccentColor(useAppTheme().colors, session.coachColorIndex);
  const isCancelled = session.status === 'CANCELLED';
  return (
    <Card onPress={useOpenLesson(session)} style={styles.row}>
      <Column gap={2} style={styles.time}>
        <AppText variant="action" isStruck={isCancelled}>
          {formatInstantTime(session.startsAt, timezone)}
        </AppText>
        <AppText variant="caption" tone="secondaryText">
          {t('minuteCount', {count: session.durationMin})}
        </AppText>
      </Column>
      <View style={[styles.coachBar, {backgroundColor: coachColor}]} />
      <Column gap={4} isFilling>
        <AppText
          variant="bodyStrong"
          tone={isCancelled ? 'secondaryText' : 'text'}
          numberOfLines={2}
        >
          {joinStudentNames(session.students)}
        </AppText>
        <LessonLocation session={session} />
        {session.status !== 'SCHEDULED' && (
          <Row gap={6} isWrapping>
            <LessonStatusChip session={session} />
            {session.status === 'RESCHEDULED' && (
              <OriginalTime session={session} timezone={timezone} />
            )}
          </Row>
        )}
        <LessonFlags session={session} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10, borderRadius: 14},
  time: {minWidth: 66, paddingTop: 1},
  coachBar: {width: 3, borderRadius: 2},
});
