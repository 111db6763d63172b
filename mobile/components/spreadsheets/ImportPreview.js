import {groupByKey} from '@otterlane/domain/collections';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {importStudents} from '../../src/api/spreadsheets';
import {useSave} from '../../src/hooks/useSave';
import {useWorkspace} from '../../src/hooks/useWorkspace';
import {LIST_GUTTER} from '../../src/theme';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {GroupHeading} from '../GroupHeading';
import {Column} from '../layout/Flex';
import {FooterBar} from '../layout/FooterBar';
import {StatTiles} from '../StatTiles';
import {ImportRow} from './ImportRow';

/** Lists each row of a dry run's `result`, invalid rows first, and offers to import `file`. */
export function ImportPreview({file, result, onChooseFile, onImport}) {
  const {t} = useTranslation('spreadsheets');
  const {business} = useWorkspace();
  const save = useSave({
    request: (input, options) => importStudents(business.id, file, options),
    onSuccess: onImport,
  });
  const {rows, createdCount, skippedCount, ignoredColumns} = result;
  const errorsByRow = groupByKey(result.errors, error => error.row);
  const invalidRows = rows.filter(row => row.result === 'INVALID');
  const validRows = rows.filter(row => row.result !== 'INVALID');
  const hasErrors = invalidRows.length > 0;
  const stats = [
    {label: t('preview.result.NEW'), value: validRows.length - skippedCount, tone: 'success'},
    {label: t('preview.result.SKIPPED'), value: skippedCount},
    {
      label: t('preview.result.INVALID'),
      value: invalidRows.length,
      tone: hasErrors ? 'error' : 'text',
    },
  ];

  const header = (
    <Column gap={10}>
      <StatTiles stats={stats} />
      {hasErrors && (
        <Callout icon="alert-circle-outline" tone="error" message={t('preview.hasErrors')} />
      )}
      {!hasErrors && createdCount === 0 && <Callout message={t('preview.nothingNew')} />}
      {ignoredColumns.length > 0 && (
        <Callout
          tone="warning"
          message={t('preview.ignoredColumns', {
            count: ignoredColumns.length,
            titles: ignoredColumns.join(', '),
          })}
        />
      )}
      <GroupHeading
        title={file.name}
        action={{label: t('preview.change'), onPress: onChooseFile}}
      />
    </Column>
  );
  const action =
    createdCount > 0
      ? {label: t('preview.confirm', {count: createdCount}), onPress: () => save.submit()}
      : {label: t('preview.chooseAnother'), icon: 'file-upload-outline', onPress: onChooseFile};
  return (
    <Column isFilling>
      <FlatList
        data={[...invalidRows, ...validRows]}
        keyExtractor={item => String(item.row)}
        renderItem={({item}) => <ImportRow row={item} errors={errorsByRow.get(item.row)} />}
        ListHeaderComponent={header}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      <FooterBar>
        <Button requiresNetwork isLoading={save.isPending} {...action} />
      </FooterBar>
    </Column>
  );
}

const styles = StyleSheet.create({content: {gap: 10, padding: LIST_GUTTER}});
