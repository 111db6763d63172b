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
  return (
    <Card
      onPress={canChangeAbsence(booking) ? () => openAbsenceSheet(booking) : undefined}
      style={styles.row}
    >
      <Column gap={4}>
        <BookingDateTile booking={booking} />
        <AppText variant="caption" tone="secondaryText" isCentered>
          {t('minuteCount', {count: durationMin})}
        </AppText>
      </Column>
      <Column gap={4} isFilling style={styles.details}>
        {hasChildName && (
          <AppText variant="detailStrong" tone="primary" numberOfLines={1}>
            {studentName}
          </AppText>
        )}
        <AppText
          variant="rowTitle"
          tone={isCancelled ? 'secondaryText' : 'text'}
          isStruck={isCancelled}
        >
          {formatInstant(startsAt, timezone)}
        </AppText>
        <BookingDetails booking={booking} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderRadius: 14},
  details: {justifyContent: 'center'},
});
