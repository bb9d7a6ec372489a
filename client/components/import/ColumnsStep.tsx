import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Note, OptionSheet } from '@/components/ui';
import { assignColumn, COLUMN_TARGETS, type Column, type ColumnTarget } from '@/lib/import';
import { describeColumn, describeTarget, shortenText } from './describeColumn';
import { EditorFrame } from './ImportFrame';
import type { StepProps } from './stepProps';

interface ColumnRowProps {
  column: Column;
  target: ColumnTarget | null;
  onPress: () => void;
}

function ColumnRow({ column, target, onPress }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = { label: describeColumn(t, column), testID: `row-column-${column.index}` };
  if (column.isPatientData) {
    const description = t('dataImport.columns.patientData');
    return <ListRow {...rowProps} icon={Shield} iconColor="success" description={description} />;
  }
  return (
    <ListRow
      {...rowProps}
      icon={target ? Check : Minus}
      iconColor={target ? 'accent' : 'textSecondary'}
      value={describeTarget(t, target)}
      description={column.samples.map(shortenText).join(' · ')}
      onPress={onPress}
    />
  );
}

interface ColumnsStepProps extends StepProps {
  columns: Column[];
  onClose: () => void;
}

export function ColumnsStep({
  columns,
  settings,
  onChangeSettings,
  onClose,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const [selectedColumn, setSelectedColumn] = useState<Column | null>(null);
  const { mapping } = settings;
  const options = [null, ...COLUMN_TARGETS].map((value) => ({
    value,
    label: describeTarget(t, value),
    description: value === 'roleMark' ? t('dataImport.columns.roleMarkHint') : undefined,
  }));
  return (
    <EditorFrame title={t('dataImport.columns.title')} onClose={onClose}>
      <Note text={t('dataImport.columns.hint')} />
      <ListGroup>
        {columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            target={mapping[column.index] ?? null}
            onPress={() => setSelectedColumn(column)}
          />
        ))}
      </ListGroup>
      {selectedColumn && (
        <OptionSheet
          title={describeColumn(t, selectedColumn)}
          options={options}
          selectedValue={mapping[selectedColumn.index] ?? null}
          onSelect={(target) =>
            onChangeSettings({
              ...settings,
              mapping: assignColumn(mapping, selectedColumn.index, target),
            })
          }
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </EditorFrame>
  );
}
