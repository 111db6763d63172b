import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getPackageOffersQuery} from '../../src/api/sales';
import {fillFields} from '../../src/forms/fillFields';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {Callout} from '../Callout';
import {ChoiceChips} from '../ChoiceChips';
import {MoneyField} from '../form/MoneyField';
import {TextField} from '../form/TextField';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {describeOffer} from './describePackage';
import {PackageFields} from './PackageFields';

// Where the invoice form holds each field of an offer.
const PATHS = {
  name: 'items.0.description',
  priceCents: 'items.0.unitPriceCents',
  lessonCount: 'packageTerms.lessonCount',
  validityDays: 'packageTerms.validityDays',
};
const OFFER_FIELDS = Object.keys(PATHS);

function OfferChips({offers}) {
  const form = useFormContext();
  const values = useWatch({name: Object.values(PATHS)});

  function applyOffer(offer) {
    fillFields(form, Object.fromEntries(OFFER_FIELDS.map(field => [PATHS[field], offer[field]])));
  }

  return (
    <ChoiceChips
      options={offers.map(offer => ({value: offer, label: describeOffer(offer)}))}
      value={offers.find(offer =>
        OFFER_FIELDS.every((field, index) => offer[field] === values[index]),
      )}
      onChange={applyOffer}
      isScrolling
    />
  );
}

/** The package of an invoice form. The terms of a `keptPackage` cannot change. */
export function PackageSaleFields({keptPackage}) {
  const {t} = useTranslation('sales');
  const {data: offers = []} = usePagedQuery(getPackageOffersQuery(useWorkspace().business.id));
  return (
    <Column gap={12}>
      <GroupHeading title={t('package')} />
      {keptPackage ? (
        <>
          <Callout
            icon="ticket-outline"
            message={t('keptPackage', {count: keptPackage.lessonsBought})}
          />
          <TextField name={PATHS.name} label={t('fields.name')} icon="text-short" />
          <MoneyField name={PATHS.priceCents} label={t('fields.price')} />
        </>
      ) : (
        <>
          {offers.length > 0 && <OfferChips offers={offers} />}
          <PackageFields paths={PATHS} />
        </>
      )}
    </Column>
  );
}
