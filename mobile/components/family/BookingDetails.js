import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Flex';
import {OUTCOME_APPEARANCES} from '../lessons/appearances';
import {LessonStatusChip} from '../lessons/LessonStatusChip';
import {OriginalTime} from '../lessons/OriginalTime';
import {StatusChip} from '../StatusChip';

function IconLabel({icon, text}) {
  return (
    <Row gap={4} style={styles.iconLabel}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} />
      </View>
      <AppText variant="detail" tone="secondaryText">
        {text}
      </AppText>
    </Row>
  );
}

function WrappingLine({children}) {
  return (
    <Row gap={5} isWrapping>
      {children}
    </Row>
  );
}

function ChipLine({chip, text}) {
  return (
    <WrappingLine>
      {chip}
      {Boolean(text) && (
        <AppText variant="detail" tone="secondaryText">
          {text}
        </AppText>
      )}
    </WrappingLine>
  );
}

/** Names the timezone only for a family whose schools are in different ones. */
function TimezoneLabel({timezone}) {
  const {t} = useTranslation('parent');
  const {children} = useWorkspace().account;
  const city = timezone.split('/').at(-1).replaceAll('_', ' ');
  return (
    children.some(child => child.timezone !== timezone) && (
      <IconLabel icon="earth" text={t('booking.timezone', {city})} />
    )
  );
}

/** The lines under a booking's time: where and with whom, then whatever has changed. */
export function BookingDetails({booking}) {
  const {t} = useTranslation('parent');
  const {status, timezone, regularCoachName, outcome} = booking;
  if (status === 'CANCELLED') {
    return <ChipLine chip={<LessonStatusChip session={booking} />} text={booking.cancelReason} />;
  }
  return (
    <>
      <WrappingLine>
        <IconLabel icon="map-marker-outline" text={booking.location} />
        <IconLabel icon="account-outline" text={booking.coachName} />
        <TimezoneLabel timezone={timezone} />
      </WrappingLine>
      {status === 'RESCHEDULED' && (
        <WrappingLine>
          <StatusChip label={t('booking.moved')} tone="warning" />
          <OriginalTime session={booking} timezone={timezone} />
        </WrappingLine>
      )}
      {regularCoachName && (
        <ChipLine
          chip={<StatusChip label={t('booking.substitute')} />}
          text={t('booking.regularCoach', {name: regularCoachName})}
        />
      )}
      {outcome && (
        <ChipLine
          chip={
            <StatusChip label={t(`lessons:outcome.${outcome}`)} {...OUTCOME_APPEARANCES[outcome]} />
          }
        />
      )}
      {!outcome && booking.isAbsenceReported && (
        <ChipLine
          chip={<StatusChip label={t('booking.absent')} tone="secondaryText" />}
          text={booking.absenceNote}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  iconLabel: {flexShrink: 1, alignItems: 'flex-start', paddingRight: 3},
  icon: {paddingTop: 2},
});
