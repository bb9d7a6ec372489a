import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, OptionSheet } from '@/components/ui';
import {
  createSettings,
  listTables,
  listUnansweredRoles,
  type ImportFile,
  type Table,
} from '@/lib/import';
import { describeColumn } from '../describeColumn';
import type { EditorName, StepProps } from '../stepProps';

export interface FileSettingsProps extends StepProps {
  file: ImportFile;
  fileName: string;
  onPickFile: () => Promise<void>;
  onOpenEditor: (editorName: EditorName) => void;
}

type TableRowProps = FileSettingsProps & { table: Table };

function joinSheetNames({ sheets }: Table): string {
  return sheets.map(({ name }) => name).join(', ');
}

function SheetsRow({ file, table, settings, onChangeSettings }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = listTables(file).map((option, tableIndex) => ({
    value: tableIndex,
    label: joinSheetNames(option),
    description: t('dataImport.rowCount', { count: option.rowCount }),
  }));

  function selectTable(tableIndex: number): void {
    if (tableIndex !== settings.tableIndex) onChangeSettings(createSettings(file, tableIndex));
  }

  return (
    <>
      <ListRow
        icon={Layers}
        label={t('dataImport.sheets.title')}
        value={joinSheetNames(table)}
        onPress={() => setIsOpen(true)}
        testID="button-choose-sheet"
      />
      {isOpen && (
        <OptionSheet
          title={t('dataImport.sheets.title')}
          options={options}
          selectedValue={settings.tableIndex}
          onSelect={selectTable}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ColumnsRow({ table: { columns }, settings, onOpenEditor }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const omittedColumns = columns.filter(({ index }) => !settings.mapping[index]);
  const names = omittedColumns.map((column) => describeColumn(t, column)).join(', ');
  return (
    <ListRow
      icon={Columns3}
      label={t('dataImport.columns.title')}
      value={t('dataImport.fraction', {
        part: columns.length - omittedColumns.length,
        total: columns.length,
      })}
      description={names && t('dataImport.columns.omitted', { names })}
      onPress={() => onOpenEditor('columns')}
      testID="button-edit-columns"
    />
  );
}

function RolesRow({ plan: { roleValues }, settings, onOpenEditor }: FileSettingsProps): ReactNode {
  const { t } = useTranslation();
  const total = roleValues.length;
  const unansweredCount = listUnansweredRoles(settings, roleValues).length;
  return (
    <ListRow
      icon={Users}
      iconColor={unansweredCount > 0 ? 'warning' : 'accent'}
      label={t('dataImport.roles.title')}
      value={t('dataImport.fraction', { part: total - unansweredCount, total })}
      onPress={() => onOpenEditor('roles')}
      testID="button-edit-roles"
    />
  );
}

export function FileSettings(props: FileSettingsProps): ReactNode {
  const { file, fileName, plan, settings, onPickFile } = props;
  const tables = listTables(file);
  const table = tables[settings.tableIndex];
  return (
    <ListGroup>
      <ListRow
        icon={FileSpreadsheet}
        label={fileName}
        onPress={onPickFile}
        testID="button-choose-file"
      />
      {table && tables.length > 1 && <SheetsRow {...props} table={table} />}
      {table && <ColumnsRow {...props} table={table} />}
      {plan.roleValues.length > 0 && <RolesRow {...props} />}
    </ListGroup>
  );
}
