import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, TextButton } from '@/components/ui';
import { hasRequiredColumns, listOmittedSheetNames, listTables } from '@/lib/import';
import type { FileSettingsProps } from './FileSettings';

export function PreviewBanners({
  file,
  plan,
  settings,
  onOpenEditor,
}: FileSettingsProps): ReactNode {
  const { t } = useTranslation();
  const tables = listTables(file);
  const table = tables[settings.tableIndex];
  const sheetNames = table ? listOmittedSheetNames(tables, table) : [];
  const hasOnlyExistingEntries =
    plan.existingEntryCount > 0 && plan.acceptedRows.length + plan.rejectedRows.length === 0;
  return (
    <>
      {table && !hasRequiredColumns(settings.mapping) && (
        <Banner
          icon={Columns3}
          color="warning"
          title={t('dataImport.columns.missing')}
          accessory={
            <TextButton label={t('dataImport.choose')} onPress={() => onOpenEditor('columns')} />
          }
          testID="banner-missing-columns"
        />
      )}
      {sheetNames.length > 0 && (
        <Banner
          icon={Layers}
          color="warning"
          title={t('dataImport.sheets.omitted', { names: sheetNames.join(', ') })}
          message={t('dataImport.sheets.omittedHint')}
        />
      )}
      {hasOnlyExistingEntries && (
        <Banner icon={CopyCheck} color="success" title={t('dataImport.nothingNew')} />
      )}
      {plan.milestones.length > 0 && (
        <Banner
          icon={Flag}
          color="accent"
          title={t('dataImport.restoredMilestones', { count: plan.milestones.length })}
        />
      )}
    </>
  );
}
