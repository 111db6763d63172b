import {formatInstant} from '@otterlane/domain/dateFormats';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {canChangeAbsence} from '../../src/family/bookings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column} from '../layout/Flex';
import {BookingDateTile} from './BookingDateTile';
import {BookingDetails} from './BookingDetails';
import {openAbsenceSheet} from './openAbsenceSheet';

export const BookingRow = memo(function BookingRow({booking, hasChildName}) {
  const {t} = useTranslation();
  const {studentName, startsAt, durationMin, timezone, status} = booking;
  const isCancelled = status === 'CANCELLED';
  const caption = [hasChildName && studentName, t('minuteCount', {count: durationMin})];
  return (
    <Card
      onPress={canChangeAbsence(booking) ? () => openAbsenceSheet(booking) : undefined}
      style={styles.row}
    >
      <BookingDateTile booking={booking} />
      <Column gap={4} isFilling>
        <Column>
          <AppText variant="captionStrong" tone="secondaryText" numberOfLines={1}>
            {caption.filter(Boolean).join(' · ')}
          </AppText>
          <AppText
            variant="rowTitle"
            tone={isCancelled ? 'secondaryText' : 'text'}
            isStruck={isCancelled}
          >
            {formatInstant(startsAt, timezone)}
          </AppText>
        </Column>
        <BookingDetails booking={booking} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({row: {flexDirection: 'row', borderRadius: 14}});
