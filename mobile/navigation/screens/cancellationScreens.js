import {AddClosureScreen} from '../../screens/coach/cancellations/AddClosureScreen';
import {BulkCancellationScreen} from '../../screens/coach/cancellations/BulkCancellationScreen';
import {BulkCancellationsScreen} from '../../screens/coach/cancellations/BulkCancellationsScreen';
import {CancelledLessonsScreen} from '../../screens/coach/cancellations/CancelledLessonsScreen';
import {CancelLessonsScreen} from '../../screens/coach/cancellations/CancelLessonsScreen';
import {ClosureScreen} from '../../screens/coach/cancellations/ClosureScreen';
import {ClosuresScreen} from '../../screens/coach/cancellations/ClosuresScreen';
import {restrictScreens} from './restrictScreens';

export const CANCELLATION_SCREENS = restrictScreens('manageSchedule', [
  {name: 'Closures', component: ClosuresScreen, titleKey: 'cancellations:menu.title'},
  {name: 'AddClosure', component: AddClosureScreen, titleKey: 'cancellations:closure.add'},
  {name: 'Closure', component: ClosureScreen, titleKey: 'cancellations:closure.title'},
  {name: 'CancelLessons', component: CancelLessonsScreen, titleKey: 'cancellations:bulk.title'},
  {
    name: 'BulkCancellations',
    component: BulkCancellationsScreen,
    titleKey: 'cancellations:history.title',
  },
  {
    name: 'BulkCancellation',
    component: BulkCancellationScreen,
    titleKey: 'cancellations:bulk.detailTitle',
  },
  {
    name: 'CancelledLessons',
    component: CancelledLessonsScreen,
    titleKey: 'cancellations:cancelledLessons.title',
  },
]);
