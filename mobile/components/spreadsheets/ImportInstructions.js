import {STUDENT_CSV_COLUMNS} from '@otterlane/domain/studentCsvColumns';
import {useTranslation} from 'react-i18next';

import {useShareCsv} from '../../src/hooks/useShareCsv';
import {describeError} from '../../src/i18n/describeError';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {KeyboardAwareScreen} from '../layout/KeyboardAwareScreen';
import {StatusChip} from '../StatusChip';
import {UnsentInvitationsCard} from './UnsentInvitationsCard';

const COLUMN_ICONS = {
  name: 'account-outline',
  birthYear: 'cake-variant-outline',
  parentEmail: 'email-outline',
  notes: 'note-text-outline',
  lessonsLeft: 'ticket-outline',
  expiresOn: 'calendar-outline',
};

function createTemplateCsv() {
  return `${Object.values(STUDENT_CSV_COLUMNS).join(',')}\r\n`;
}

/** `preview` is the result of useImportPreview. */
export function ImportInstructions({preview}) {
  const {t} = useTranslation('spreadsheets');
  const {shareCsv} = useShareCsv(t('import.templateFileName'), createTemplateCsv);
  const footer = (
    <>
      {preview.error && (
        <Callout
          icon="alert-circle-outline"
          tone="error"
          title={t('import.unreadable')}
          message={describeError(preview.error)}
        />
      )}
      <Button
        label={t('import.chooseFile')}
        icon="file-upload-outline"
        requiresNetwork
        isLoading={preview.isPending}
        onPress={() => preview.mutate()}
      />
    </>
  );
  return (
    <KeyboardAwareScreen footer={footer}>
      <UnsentInvitationsCard />
      <Callout icon="file-table-outline" title={t('import.heading')} message={t('import.hint')} />
      <DetailGroup
        title={t('import.columns')}
        action={{label: t('import.template'), icon: 'tray-arrow-down', onPress: shareCsv}}
      >
        {Object.entries(STUDENT_CSV_COLUMNS).map(([field, title]) => (
          <DetailItem
            key={field}
            icon={COLUMN_ICONS[field]}
            title={title}
            detail={t(`import.columnHint.${field}`)}
            trailing={field === 'name' && <StatusChip label={t('import.required')} />}
            isDense
          />
        ))}
      </DetailGroup>
    </KeyboardAwareScreen>
  );
}
