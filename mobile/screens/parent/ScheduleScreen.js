import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChoiceChips} from '../../components/ChoiceChips';
import {EmptyState} from '../../components/EmptyState';
import {BookingRow} from '../../components/family/BookingRow';
import {ChildBalance} from '../../components/family/ChildBalance';
import {NoChildState} from '../../components/family/NoChildState';
import {GroupHeading} from '../../components/GroupHeading';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/layout/Flex';
import {PagedList} from '../../components/layout/PagedList';
import {FAMILY_OVERVIEW_QUERY, getBookingsQuery} from '../../src/api/family';
import {insertPeriodHeadings} from '../../src/family/bookings';
import {useApiQuery, usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {isUpcoming} from '../../src/sessionState';

/** Returns undefined for all children, also when `requestedId` is a child who is no longer linked. */
function resolveStudentId(children, requestedId) {
  const child = children.length === 1 ? children[0] : children.find(({id}) => id === requestedId);
  return child?.id;
}

// A child who swims at two schools is two students with the same name.
function getChildLabel({id, name, businessName}, children) {
  const isAmbiguous = children.some(other => other.id !== id && other.name === name);
  return isAmbiguous ? `${name} · ${businessName}` : name;
}

function BalanceCard({studentId, onPress}) {
  const {t} = useTranslation('parent');
  const child = useApiQuery(FAMILY_OVERVIEW_QUERY).data?.children.find(({id}) => id === studentId);
  return (
    child && (
      <Card onPress={onPress}>
        <ChildBalance child={child} />
        <Row gap={2}>
          <AppText variant="action" tone="primary">
            {t('schedule.openHistory')}
          </AppText>
          <Icon name="chevron-right" tone="primary" size={18} />
        </Row>
      </Card>
    )
  );
}

export function ScheduleScreen({navigation, route}) {
  const {t} = useTranslation('parent');
  const {children} = useWorkspace().account;
  const hasSiblings = children.length > 1;
  const studentId = resolveStudentId(children, route.params?.studentId);
  // An only child uses the unfiltered query, which is the one that is fetched ahead for offline use.
  const bookingsQuery = usePagedQuery(getBookingsQuery(hasSiblings ? studentId : undefined));
  const items = insertPeriodHeadings(bookingsQuery.data?.filter(isUpcoming) ?? []);
  const childOptions = [
    {value: undefined, label: t('schedule.allChildren')},
    ...children.map(child => ({value: child.id, label: getChildLabel(child, children)})),
  ];

  const header = (
    <Column gap={10}>
      {hasSiblings && (
        <ChoiceChips
          options={childOptions}
          value={studentId}
          onChange={value => navigation.setParams({studentId: value})}
          isScrolling
        />
      )}
      {studentId && (
        <BalanceCard
          studentId={studentId}
          onPress={() => navigation.navigate('Child', {studentId})}
        />
      )}
      {items.length > 0 && (
        <AppText variant="detail" tone="secondaryText" style={styles.hint}>
          {t('schedule.hint')}
        </AppText>
      )}
    </Column>
  );
  const emptyState =
    children.length === 0 ? (
      <NoChildState />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('schedule.empty.title')}
        message={t('schedule.empty.message')}
      />
    );
  return (
    <PagedList
      query={bookingsQuery}
      items={items}
      header={header}
      renderItem={item =>
        item.heading ? (
          <GroupHeading title={item.heading} />
        ) : (
          <BookingRow booking={item} hasChildName={!studentId} />
        )
      }
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({hint: {paddingLeft: 4}});
