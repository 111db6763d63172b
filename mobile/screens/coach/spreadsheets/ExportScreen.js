import {EXPORT_PERIODS, EXPORT_PERMISSIONS, getExportDateRange} from '@otterlane/domain/exports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Callout} from '../../../components/Callout';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {DetailGroup, DetailItem} from '../../../components/DetailGroup';
import {GroupHeading} from '../../../components/GroupHeading';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/layout/Flex';
import {ScrollScreen} from '../../../components/layout/ScrollScreen';
import {fetchExport} from '../../../src/api/spreadsheets';
import {useShareCsv} from '../../../src/hooks/useShareCsv';
import {useWorkspace} from '../../../src/hooks/useWorkspace';

function ExportItem({exportName, icon, dateRange}) {
  const {t} = useTranslation('spreadsheets');
  const {business, today, hasPermission} = useWorkspace();
  const {shareCsv, isPending} = useShareCsv(`${exportName}-${today}.csv`, () =>
    fetchExport(business.id, exportName, dateRange),
  );
  const trailing = isPending ? (
    <ActivityIndicator aria-label={t('loading')} />
  ) : (
    <Icon name="export-variant" tone="primary" />
  );
  return (
    hasPermission(EXPORT_PERMISSIONS[exportName]) && (
      <DetailItem
        icon={icon}
        title={t(`export.${exportName}.title`)}
        detail={t(`export.${exportName}.detail`)}
        trailing={trailing}
        requiresNetwork
        isDisabled={isPending}
        onPress={shareCsv}
      />
    )
  );
}

export function ExportScreen() {
  const {t} = useTranslation('spreadsheets');
  const {today, hasPermission} = useWorkspace();
  const [period, setPeriod] = useState('ALL_TIME');
  const dateRange = getExportDateRange(period, today);
  return (
    <ScrollScreen>
      <Callout icon="file-table-outline" title={t('export.heading')} message={t('export.hint')} />
      {hasPermission(EXPORT_PERMISSIONS.students) && (
        <DetailGroup title={t('export.current')}>
          <ExportItem exportName="students" icon="account-multiple-outline" />
        </DetailGroup>
      )}
      <Column gap={6}>
        <GroupHeading title={t('export.history')} />
        <ChoiceChips
          options={EXPORT_PERIODS.map(value => ({value, label: t(`export.period.${value}`)}))}
          value={period}
          onChange={setPeriod}
          isScrolling
        />
        <DetailGroup>
          <ExportItem exportName="packages" icon="ticket-outline" dateRange={dateRange} />
          <ExportItem
            exportName="attendance"
            icon="clipboard-check-outline"
            dateRange={dateRange}
          />
          <ExportItem exportName="invoices" icon="receipt-text-outline" dateRange={dateRange} />
        </DetailGroup>
      </Column>
    </ScrollScreen>
  );
}
