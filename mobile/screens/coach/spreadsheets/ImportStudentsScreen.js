import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {KeyboardAwareScreen} from '../../../components/layout/KeyboardAwareScreen';
import {ImportInstructions} from '../../../components/spreadsheets/ImportInstructions';
import {ImportPreview} from '../../../components/spreadsheets/ImportPreview';
import {UnsentInvitationsCard} from '../../../components/spreadsheets/UnsentInvitationsCard';
import {useImportPreview} from '../../../src/hooks/useImportPreview';

function ImportSummary({result: {createdCount, skippedCount}, onClose}) {
  const {t} = useTranslation('spreadsheets');
  return (
    <KeyboardAwareScreen footer={<Button label={t('done')} onPress={onClose} />}>
      <EmptyState
        icon="check"
        tone="success"
        title={t('summary.title', {count: createdCount})}
        message={t('summary.message', {count: skippedCount})}
      />
      <UnsentInvitationsCard />
    </KeyboardAwareScreen>
  );
}

export function ImportStudentsScreen({navigation}) {
  const preview = useImportPreview();
  const [importResult, setImportResult] = useState(null);
  if (importResult) {
    return <ImportSummary result={importResult} onClose={navigation.goBack} />;
  }
  return preview.data ? (
    <ImportPreview
      {...preview.data}
      onChooseFile={() => preview.mutate()}
      onImport={result => setImportResult(result)}
    />
  ) : (
    <ImportInstructions preview={preview} />
  );
}
