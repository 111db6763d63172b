import {formatDate} from '@otterlane/domain/dateFormats';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '../../src/hooks/useWorkspace';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Column, Row} from '../layout/Flex';
import {StatusChip} from '../StatusChip';

const RESULT_TONES = {NEW: 'success', SKIPPED: 'secondaryText', INVALID: 'error'};

function ImportedBalance({lessonsLeft, expiresOn}) {
  const {t} = useTranslation('spreadsheets');
  const isExpired = expiresOn < useWorkspace().today;
  const expiryKey = isExpired ? 'preview.expired' : 'preview.expires';
  const expiry = expiresOn ? t(expiryKey, {date: formatDate(expiresOn)}) : t('preview.noExpiry');
  return (
    <AppText variant="detailStrong" tone={isExpired ? 'warning' : 'text'}>
      {`${t('lessonCount', {count: lessonsLeft})} · ${expiry}`}
    </AppText>
  );
}

function ImportError({error: {column, field, value}}) {
  const {t} = useTranslation('spreadsheets');
  const problem = t(value ? 'preview.invalidCell' : 'preview.emptyCell', {column, value});
  return (
    <AppText variant="detail" tone="error">
      {field ? `${problem} ${t(`preview.fix.${field}`)}` : t('preview.malformedRow')}
    </AppText>
  );
}

export function ImportRow({row, errors = []}) {
  const {t} = useTranslation('spreadsheets');
  const details = [
    t('preview.row', {number: row.row}),
    row.birthYear && t('preview.born', {year: row.birthYear}),
    row.parentEmail,
  ];
  return (
    <Card>
      <Column gap={4}>
        <Row>
          <Column isFilling>
            <AppText variant="rowTitle" numberOfLines={2}>
              {row.name || t('preview.noName')}
            </AppText>
          </Column>
          <StatusChip label={t(`preview.result.${row.result}`)} tone={RESULT_TONES[row.result]} />
        </Row>
        <AppText variant="detail" tone="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {row.result === 'NEW' && row.lessonsLeft > 0 && <ImportedBalance {...row} />}
        {row.result === 'SKIPPED' && <AppText variant="detail">{t('preview.skipReason')}</AppText>}
        {errors.map(error => (
          <ImportError key={error.field} error={error} />
        ))}
      </Column>
    </Card>
  );
}
