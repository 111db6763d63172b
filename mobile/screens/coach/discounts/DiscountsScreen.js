import {formatDiscountValue} from '@otterlane/domain/discounts';
import {useTranslation} from 'react-i18next';

import {AddRow} from '../../../components/AddRow';
import {AppText} from '../../../components/AppText';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {
  describeDiscount,
  describeDiscountEnd,
} from '../../../components/discounts/describeDiscount';
import {EmptyState} from '../../../components/EmptyState';
import {GroupHeading} from '../../../components/GroupHeading';
import {Column, Row} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {QueryState} from '../../../components/layout/QueryState';
import {ListRow} from '../../../components/ListRow';
import {Monogram} from '../../../components/Monogram';
import {StatusChip} from '../../../components/StatusChip';
import {StudentPickerSheet} from '../../../components/students/StudentPickerSheet';
import {getSavedDiscountsQuery, getStandingDiscountsQuery} from '../../../src/api/discounts';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useWorkspace} from '../../../src/hooks/useWorkspace';
import {openSheet} from '../../../src/stores/sheetStore';

function SavedDiscounts({discounts, onOpen}) {
  const {t} = useTranslation('discounts');
  const addAction = {label: t('saved.add'), onPress: onOpen};
  if (discounts.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('saved.empty.title')}
        message={t('saved.empty.message')}
        action={addAction}
      />
    );
  }
  return (
    <Column gap={10}>
      <DetailGroup title={t('saved.group')}>
        {discounts.map(discount => (
          <DetailItem
            key={discount.id}
            icon={discount.isSiblingDiscount ? 'account-multiple-outline' : 'tag-outline'}
            title={discount.discountLabel}
            detail={discount.isSiblingDiscount && t('sibling.badge')}
            onPress={() => onOpen(discount.id)}
          >
            <Row gap={6} isWrapping>
              <StatusChip
                tone="success"
                label={t('value', {value: formatDiscountValue(discount)})}
              />
              {discount.studentCount > 0 && (
                <StatusChip
                  tone="secondaryText"
                  label={t('saved.studentCount', {count: discount.studentCount})}
                />
              )}
            </Row>
          </DetailItem>
        ))}
      </DetailGroup>
      <AddRow {...addAction} />
    </Column>
  );
}

export function DiscountsScreen({navigation}) {
  const {t} = useTranslation('discounts');
  const {business, today} = useWorkspace();
  const savedQuery = usePagedQuery(getSavedDiscountsQuery(business.id));
  const standingQuery = usePagedQuery(getStandingDiscountsQuery(business.id));
  const openSaved = discountId => navigation.navigate('SavedDiscount', {discountId});
  const openStanding = studentId => navigation.navigate('StandingDiscount', {studentId});

  async function pickStudent() {
    const student = await openSheet(StudentPickerSheet, {title: t('standing.pickStudent')});
    if (student) {
      openStanding(student.id);
    }
  }

  return (
    <QueryState query={savedQuery}>
      {discounts => (
        <PagedList
          query={standingQuery}
          keyExtractor={discount => discount.studentId}
          header={
            <Column gap={22}>
              <SavedDiscounts discounts={discounts} onOpen={openSaved} />
              <GroupHeading
                title={t('standing.group')}
                action={{
                  label: t('standing.add'),
                  'aria-label': t('standing.addLabel'),
                  icon: 'plus',
                  onPress: pickStudent,
                }}
              />
            </Column>
          }
          renderItem={discount => (
            <ListRow
              leading={<Monogram name={discount.studentName} />}
              title={discount.studentName}
              detail={describeDiscount(discount)}
              onPress={() => openStanding(discount.studentId)}
            >
              {discount.endsOn && (
                <AppText variant="detail" tone="warning">
                  {describeDiscountEnd(discount, today)}
                </AppText>
              )}
            </ListRow>
          )}
          emptyState={
            <DetailGroup>
              <DetailItem icon="repeat" tone="secondaryText" detail={t('standing.empty')} />
            </DetailGroup>
          }
        />
      )}
    </QueryState>
  );
}
