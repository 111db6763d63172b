import {getLocalDate} from '@otterlane/domain/dates';
import {findCoveringClosure} from '@otterlane/domain/recurrence';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getClosuresQuery} from '../../src/api/cancellations';
import {usePagedQuery} from '../../src/hooks/useApiQuery';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {describeClosureDates} from '../../src/i18n/describeCancellation';
import {Callout} from '../Callout';

/** Warns when a closure covers one of the previewed `sessions` at the enclosing form's `location`. */
export function ClosureCallout({sessions = []}) {
  const {t} = useTranslation('cancellations');
  const {business} = useWorkspace();
  const location = useWatch({name: 'location'}).trim();
  const closures = usePagedQuery(getClosuresQuery(business.id, 'UPCOMING')).data ?? [];
  const closure = sessions
    .map(({startsAt}) => getLocalDate(startsAt, business.timezone))
    .map(date => findCoveringClosure(closures, date, location))
    .find(Boolean);
  return (
    closure && (
      <Callout
        icon="calendar-remove-outline"
        tone="warning"
        title={t('closure.warningTitle', {name: closure.name})}
        message={t('closure.warningMessage', {dates: describeClosureDates(closure)})}
      />
    )
  );
}
