import {formatDateRange} from '@otterlane/domain/dateFormats';
import {addDays} from '@otterlane/domain/dates';
import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './layout/Flex';

/** Calls `onShift` with -7 or 7 days. */
export function WeekSwitcher({weekStart, isLastWeek, onShift}) {
  const {t} = useTranslation();
  return (
    <Row gap={0}>
      <IconButton icon="chevron-left" label={t('previousWeek')} onPress={() => onShift(-7)} />
      <Column isFilling>
        <AppText role="heading" variant="rowTitle" isCentered>
          {formatDateRange(weekStart, addDays(weekStart, 6))}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('nextWeek')}
        isDisabled={isLastWeek}
        onPress={() => onShift(7)}
      />
    </Row>
  );
}
