import {EXPIRING_WINDOW_DAYS} from '@otterlane/domain/credits';
import {formatDate} from '@otterlane/domain/dateFormats';
import {addDays} from '@otterlane/domain/dates';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Row} from '../layout/Flex';
import {ListRow} from '../ListRow';
import {Monogram} from '../Monogram';
import {BalanceChip} from './BalanceChip';

export const StudentRow = memo(function StudentRow({student, onSelect}) {
  const {t} = useTranslation('students');
  const {today} = useWorkspace();
  const {earliestExpiry} = student;
  const isExpiring = earliestExpiry <= addDays(today, EXPIRING_WINDOW_DAYS);
  return (
    <ListRow
      leading={<Monogram name={student.name} />}
      title={student.name}
      onPress={onSelect && (() => onSelect(student))}
    >
      <Row gap={6} isWrapping>
        <BalanceChip student={student} />
        {earliestExpiry && (
          <AppText variant="detail" tone={isExpiring ? 'warning' : 'secondaryText'}>
            {t('package.expires', {date: formatDate(earliestExpiry)})}
          </AppText>
        )}
      </Row>
    </ListRow>
  );
});
