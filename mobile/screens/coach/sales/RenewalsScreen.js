import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AddRow} from '../../../components/AddRow';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {EmptyState} from '../../../components/EmptyState';
import {GroupHeading} from '../../../components/GroupHeading';
import {Column} from '../../../components/layout/Flex';
import {PagedList} from '../../../components/layout/PagedList';
import {hasVisibleData} from '../../../components/layout/QueryState';
import {describeOffer} from '../../../components/sales/describePackage';
import {RenewalFooter} from '../../../components/sales/RenewalFooter';
import {RenewalRow} from '../../../components/sales/RenewalRow';
import {getPackageOffersQuery} from '../../../src/api/sales';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useRenewalSelection} from '../../../src/hooks/useRenewalSelection';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function RenewalOptions({selection, offers}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const {query, offerId, selectedPreviews, renewableCount} = selection;
  const selectedCount = selectedPreviews.length;
  const isAllSelected = selectedCount === renewableCount;
  const selectAction = renewableCount > 0 && {
    label: t(isAllSelected ? 'batch.selectNone' : 'batch.selectAll'),
    onPress: () => selection.setAllSelected(!isAllSelected),
  };
  return (
    <Column gap={10}>
      {offers?.length > 0 && (
        <ChoiceChips
          options={[
            {value: undefined, label: t('batch.lastSale')},
            ...offers.map(offer => ({value: offer.id, label: describeOffer(offer)})),
          ]}
          value={offerId}
          onChange={selection.chooseOffer}
          isScrolling
        />
      )}
      {offers?.length === 0 && renewableCount < query.data?.length && (
        <AddRow label={t('offer.add')} onPress={() => navigation.navigate('PackageOffer', {})} />
      )}
      {query.data && (
        <GroupHeading
          title={t('batch.selected', {selectedCount, dueCount: query.data.length})}
          action={selectAction}
        />
      )}
    </Column>
  );
}

export function RenewalsScreen() {
  const {t} = useTranslation('sales');
  const selection = useRenewalSelection();
  const offersQuery = usePagedQuery(getPackageOffersQuery(useWorkspace().business.id));
  const {query} = selection;
  const isEmpty = query.data?.length === 0;
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={preview => preview.studentId}
        header={isEmpty ? null : <RenewalOptions selection={selection} offers={offersQuery.data} />}
        renderItem={preview => (
          <RenewalRow
            preview={preview}
            isSelected={selection.isSelected(preview)}
            onToggle={() => selection.toggleSelected(preview)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('batch.empty.title')}
            message={t('batch.empty.message')}
          />
        }
      />
      {hasVisibleData(query) && !isEmpty && (
        <RenewalFooter
          previews={selection.selectedPreviews}
          offerId={selection.offerId}
          isListIncomplete={query.hasNextPage}
        />
      )}
    </>
  );
}
