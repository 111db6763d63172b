import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {canChangeAbsence, isUpcoming} from '../../src/family/bookings';
import {createStylesHook, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Column} from '../layout/Flex';
import {Touchable} from '../Touchable';
import {Waves} from '../Waves';
import {ChildBalance} from './ChildBalance';
import {NextLessonPanel} from './NextLessonPanel';
import {openAbsenceSheet} from './openAbsenceSheet';

function NextLessonButtons({booking}) {
  const {t} = useTranslation('parent');
  const navigation = useNavigation();
  const {studentId, studentName: name, isAbsenceReported} = booking;
  const absenceLabel = t(isAbsenceReported ? 'absence.withdraw' : 'absence.report');
  return (
    <ButtonRow>
      <Button
        label={t('tabs.schedule')}
        aria-label={t('home.childAction', {action: t('tabs.schedule'), name})}
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('Schedule', {studentId})}
      />
      {canChangeAbsence(booking) && (
        <Button
          label={absenceLabel}
          aria-label={t('home.childAction', {action: absenceLabel, name})}
          variant="tinted"
          tone="secondaryText"
          isCompact
          onPress={() => openAbsenceSheet(booking)}
        />
      )}
    </ButtonRow>
  );
}

export function ChildCard({child}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const nextBooking = child.nextBookings.find(isUpcoming);
  const openChild = () => navigation.navigate('Child', {studentId: child.id});
  return (
    <Card style={styles.card}>
      <Touchable onPress={openChild} style={styles.header}>
        <Avatar name={child.name} />
        <Column isFilling>
          <AppText variant="title" numberOfLines={2}>
            {child.name}
          </AppText>
          <AppText variant="detail" tone="secondaryText" numberOfLines={2}>
            {child.businessName}
          </AppText>
        </Column>
        <Icon name="chevron-right" />
      </Touchable>
      <Column gap={14} style={styles.section}>
        <NextLessonPanel child={child} booking={nextBooking} />
        {nextBooking && <NextLessonButtons booking={nextBooking} />}
      </Column>
      <Touchable onPress={openChild} style={[styles.section, styles.balance]}>
        <Waves color={colors.primary} height={56} />
        <ChildBalance child={child} />
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  section: {padding: 14, borderTopWidth: 1, borderTopColor: colors.border},
  balance: {paddingTop: 12, paddingBottom: 16},
}));
