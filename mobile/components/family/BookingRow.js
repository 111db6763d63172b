import {formatInstant} from '@otterlane/domain/dateFormats';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {canChangeAbsence} from '../../src/family/bookings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column, Row} from '../layout/Flex';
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
      <BookingDateTile booking={booking} />
      <Column gap={4} isFilling>
        <Column>
          {hasChildName && (
            <AppText variant="detailStrong" tone="primary" numberOfLines={1}>
              {studentName}
            </AppText>
          )}
          <Row isWrapping style={styles.timeLine}>
            <AppText
              variant="rowTitle"
              tone={isCancelled ? 'secondaryText' : 'text'}
              isStruck={isCancelled}
            >
              {formatInstant(startsAt, timezone)}
            </AppText>
            {!isCancelled && (
              <AppText variant="caption" tone="secondaryText">
                {t('minuteCount', {count: durationMin})}
              </AppText>
            )}
          </Row>
        </Column>
        <BookingDetails booking={booking} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderRadius: 14},
  timeLine: {justifyContent: 'space-between', rowGap: 0},
});
