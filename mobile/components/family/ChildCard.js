import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {canChangeAbsence} from '../../src/family/bookings';
import {isUpcoming} from '../../src/sessionState';
import {createStylesHook, getTint, useAppTheme} from '../../src/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Column, Row} from '../layout/Flex';
import {Monogram} from '../Monogram';
import {Touchable} from '../Touchable';
import {Waves} from '../Waves';
import {ChildBalance} from './ChildBalance';
import {NextLessonPanel} from './NextLessonPanel';
import {openAbsenceSheet} from './openAbsenceSheet';

function ChildHeader({child, onPress}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <Touchable onPress={onPress} style={styles.header}>
      <Waves color={colors.primary} height={40} />
      <View style={styles.monogramRing}>
        <Monogram name={child.name} />
      </View>
      <Column isFilling>
        <AppText variant="title" numberOfLines={2}>
          {child.name}
        </AppText>
        <AppText variant="detail" numberOfLines={2}>
          {child.businessName}
        </AppText>
      </Column>
      <Icon name="chevron-right" tone="primary" />
    </Touchable>
  );
}

function NextLessonButtons({booking}) {
  const {t} = useTranslation('parent');
  const styles = useStyles();
  const navigation = useNavigation();
  const {studentId, studentName: name, isAbsenceReported} = booking;
  const actions = [
    {
      label: t('tabs.schedule'),
      icon: 'calendar-month-outline',
      onPress: () => navigation.navigate('Schedule', {studentId}),
    },
    canChangeAbsence(booking) && {
      label: t(isAbsenceReported ? 'absence.withdraw' : 'absence.report'),
      icon: isAbsenceReported ? 'undo' : 'calendar-remove-outline',
      onPress: () => openAbsenceSheet(booking),
    },
  ];
  return (
    <Row gap={0} isWrapping style={styles.footer}>
      {actions.filter(Boolean).map(action => (
        <Button
          key={action.label}
          aria-label={t('home.childAction', {action: action.label, name})}
          variant="plain"
          isCompact
          style={styles.footerButton}
          {...action}
        />
      ))}
    </Row>
  );
}

export function ChildCard({child}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nextBooking = child.nextBookings.find(isUpcoming);
  const openChild = () => navigation.navigate('Child', {studentId: child.id});
  return (
    <Card style={styles.card}>
      <ChildHeader child={child} onPress={openChild} />
      <Column gap={14} style={styles.body}>
        <NextLessonPanel child={child} booking={nextBooking} />
        <Touchable onPress={openChild} style={styles.balance}>
          <ChildBalance child={child} />
        </Touchable>
      </Column>
      {nextBooking && <NextLessonButtons booking={nextBooking} />}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 16,
    paddingRight: 10,
    paddingVertical: 12,
    backgroundColor: getTint(colors.primary),
  },
  monogramRing: {padding: 3, borderRadius: 26, backgroundColor: colors.card},
  body: {padding: 14},
  balance: {padding: 12, borderRadius: 12, backgroundColor: colors.background},
  footer: {borderTopWidth: 1, borderTopColor: colors.border},
  footerButton: {flexGrow: 1, minHeight: 48},
}));
