import {addDays, getWeekStart} from '@otterlane/domain/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChoiceChip} from '../../../components/ChoiceChips';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {Row} from '../../../components/layout/Flex';
import {CoachFilterChip} from '../../../components/lessons/CoachFilterChip';
import {LessonAgenda} from '../../../components/lessons/LessonAgenda';
import {TeamAgenda} from '../../../components/lessons/TeamAgenda';
import {WeekStrip} from '../../../components/lessons/WeekStrip';
import {TopBarAction} from '../../../components/layout/TopBarAction';
import {WeekSwitcher} from '../../../components/WeekSwitcher';
import {getSessionCountsQuery, getSessionsQuery} from '../../../src/api/sessions';
import {useApiQuery, usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useCoachFilter} from '../../../src/hooks/useCoachFilter';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {createStylesHook} from '../../../src/theme';

/** Takes an optional `date` to show. */
export function CalendarScreen({navigation, route}) {
  const {t} = useTranslation('lessons');
  const styles = useStyles();
  const {business, today, hasPermission} = useWorkspace();
  const canSeeTeam = business.hasTeam && hasPermission('manageSchedule');
  const date = route.params?.date ?? today;
  const setDate = newDate => navigation.setParams({date: newDate});
  const [span, setSpan] = useState(canSeeTeam ? 'DAY' : 'WEEK');

  const weekStart = getWeekStart(date);
  const week = {from: weekStart, to: addDays(weekStart, 6)};
  const dateRange = span === 'DAY' ? {from: date, to: date} : week;
  const [coachMembershipId, selectCoach] = useCoachFilter(dateRange);
  const countsQuery = useApiQuery(getSessionCountsQuery(business.id, {...week, coachMembershipId}));
  const sessionsQuery = usePagedQuery(
    getSessionsQuery(business.id, {...dateRange, coachMembershipId}),
  );

  function showDay(selectedDate) {
    setDate(selectedDate);
    setSpan('DAY');
  }

  const filters = (
    <Row style={styles.filters}>
      <Row>
        {['DAY', 'WEEK'].map(value => (
          <ChoiceChip
            key={value}
            label={t(`calendar.${value}`)}
            isSelected={span === value}
            onPress={() => setSpan(value)}
          />
        ))}
      </Row>
      {canSeeTeam && (
        <CoachFilterChip
          coachMembershipId={coachMembershipId}
          dateRange={dateRange}
          onChange={selectCoach}
        />
      )}
    </Row>
  );
  const emptyState = (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`calendar.empty.${span}`)}
      message={t(`calendar.empty.${hasPermission('manageSchedule') ? 'scheduler' : 'coach'}`)}
    />
  );
  return (
    <>
      {date !== today && <TopBarAction label={t('today')} onPress={() => setDate(today)} />}
      <View style={styles.weekPanel}>
        <WeekSwitcher
          weekStart={weekStart}
          onShift={dayCount => setDate(addDays(date, dayCount))}
        />
        <WeekStrip
          weekStart={weekStart}
          selectedDate={span === 'DAY' ? date : null}
          dayCounts={countsQuery.data?.items}
          onSelect={showDay}
        />
      </View>
      {canSeeTeam && coachMembershipId === null ? (
        <TeamAgenda
          query={sessionsQuery}
          dateRange={dateRange}
          header={filters}
          emptyState={emptyState}
          onSelectCoach={selectCoach}
        />
      ) : (
        <LessonAgenda query={sessionsQuery} header={filters} emptyState={emptyState} />
      )}
      {hasPermission('manageSchedule') && (
        <FloatingAddButton
          label={t('builder.title')}
          onPress={() => navigation.navigate('ScheduleBuilder', {date})}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  weekPanel: {
    paddingHorizontal: 6,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  filters: {justifyContent: 'space-between', marginTop: -8, marginBottom: -4},
}));
