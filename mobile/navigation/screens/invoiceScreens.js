import {DiscountsScreen} from '../../screens/coach/discounts/DiscountsScreen';
import {SavedDiscountScreen} from '../../screens/coach/discounts/SavedDiscountScreen';
import {StandingDiscountScreen} from '../../screens/coach/discounts/StandingDiscountScreen';
import {EditDraftScreen} from '../../screens/coach/invoices/EditDraftScreen';
import {InvoiceScreen} from '../../screens/coach/invoices/InvoiceScreen';
import {InvoicesScreen} from '../../screens/coach/invoices/InvoicesScreen';
import {NewInvoiceScreen, SellPackageScreen} from '../../screens/coach/invoices/NewInvoiceScreen';
import {StudentInvoicesScreen} from '../../screens/coach/invoices/StudentInvoicesScreen';
import {PackageOfferScreen} from '../../screens/coach/sales/PackageOfferScreen';
import {PackageOffersScreen} from '../../screens/coach/sales/PackageOffersScreen';
import {RenewalsScreen} from '../../screens/coach/sales/RenewalsScreen';
import {restrictScreens} from './restrictScreens';

export const INVOICE_SCREENS = restrictScreens('manageInvoices', [
  {name: 'Invoices', component: InvoicesScreen, titleKey: 'tabs.invoices'},
  {name: 'StudentInvoices', component: StudentInvoicesScreen, titleKey: 'tabs.invoices'},
  {name: 'Invoice', component: InvoiceScreen, titleKey: 'invoices:detail.title'},
  {name: 'NewInvoice', component: NewInvoiceScreen, titleKey: 'invoices:editor.newTitle'},
  {name: 'EditDraft', component: EditDraftScreen, titleKey: 'invoices:editor.editTitle'},
  {name: 'SellPackage', component: SellPackageScreen, titleKey: 'sales:sell'},
  {name: 'Renewals', component: RenewalsScreen, titleKey: 'sales:batch.title'},
  {name: 'PackageOffers', component: PackageOffersScreen, titleKey: 'sales:menu.title'},
  {name: 'PackageOffer', component: PackageOfferScreen, titleKey: 'sales:offer.title'},
  {name: 'Discounts', component: DiscountsScreen, titleKey: 'discounts:menu.title'},
  {name: 'SavedDiscount', component: SavedDiscountScreen, titleKey: 'discounts:saved.title'},
  {
    name: 'StandingDiscount',
    component: StandingDiscountScreen,
    titleKey: 'discounts:standing.title',
  },
]);
