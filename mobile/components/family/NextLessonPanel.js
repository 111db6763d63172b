import {formatTimeRange} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {describeBookingDay} from '../../src/family/bookings';
import {AppText} from '../AppText';
import {IconTile} from '../IconTile';
import {Column, Row} from '../layout/Flex';
import {BookingDateTile} from './BookingDateTile';
import {BookingDetails} from './BookingDetails';

const TILE_SIZE = 52;

/** `booking` is undefined when the child has no upcoming lesson. */
export function NextLessonPanel({child, booking}) {
  const {t} = useTranslation('parent');
  if (!booking) {
    const key = child.archived ? 'home.archived' : 'schedule.empty';
    return (
      <Row gap={12}>
        <IconTile icon="calendar-blank-outline" tone="secondaryText" size={TILE_SIZE} />
        <Column gap={2} isFilling>
          <AppText variant="bodyStrong">{t(`${key}.title`)}</AppText>
          <AppText variant="detail" tone="secondaryText">
            {t(`${key}.message`)}
          </AppText>
        </Column>
      </Row>
    );
  }
  return (
    <Row gap={12} style={styles.panel}>
      <BookingDateTile booking={booking} size={TILE_SIZE} />
      <Column gap={5} isFilling>
        <Column>
          <AppText variant="detailStrong" tone="primary">
            {t('home.nextLesson', {day: describeBookingDay(booking)})}
          </AppText>
          <AppText variant="title">{formatTimeRange(booking, booking.timezone)}</AppText>
        </Column>
        <BookingDetails booking={booking} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({panel: {alignItems: 'flex-start'}});
