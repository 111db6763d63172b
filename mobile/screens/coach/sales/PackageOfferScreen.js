import {packageOfferSchema} from '@otterlane/domain/schemas/sales';
import {useTranslation} from 'react-i18next';

import {Callout} from '../../../components/Callout';
import {RemovableFormScreen} from '../../../components/form/RemovableFormScreen';
import {ListedRecordState} from '../../../components/layout/ListedRecordState';
import {PackageFields} from '../../../components/sales/PackageFields';
import {
  createPackageOffer,
  deletePackageOffer,
  getPackageOffersQuery,
  updatePackageOffer,
} from '../../../src/api/sales';
import {buildBlankOffer} from '../../../src/forms/invoiceForm';
import {usePagedQuery} from '../../../src/hooks/useApiQuery';
import {useEditForm} from '../../../src/hooks/useSchemaForm';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

const PATHS = {
  name: 'name',
  lessonCount: 'lessonCount',
  priceCents: 'priceCents',
  validityDays: 'validityDays',
};

function PackageOfferForm({offer}) {
  const {t} = useTranslation('sales');
  const {business} = useWorkspace();
  const form = useEditForm(packageOfferSchema, offer ?? buildBlankOffer());
  const saveOffer = (input, options) =>
    offer
      ? updatePackageOffer(offer.id, input, options)
      : createPackageOffer(business.id, input, options);
  const removal = offer && {
    id: offer.id,
    request: deletePackageOffer,
    question: t('offer.removal', {returnObjects: true}),
  };
  return (
    <RemovableFormScreen
      form={form}
      request={saveOffer}
      removal={removal}
      submitLabel={t('offer.submit')}
    >
      <PackageFields paths={PATHS} />
      {offer && <Callout message={t('offer.changeNote')} />}
    </RemovableFormScreen>
  );
}

export function PackageOfferScreen({route}) {
  const offersQuery = usePagedQuery(getPackageOffersQuery(useWorkspace().business.id));
  return (
    <ListedRecordState query={offersQuery} id={route.params.offerId}>
      {offer => <PackageOfferForm offer={offer} />}
    </ListedRecordState>
  );
}
