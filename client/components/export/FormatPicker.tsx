import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconCircle,
  PressableCard,
  Row,
  SelectionIndicator,
  Stack,
  Tag,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAllowance } from '@/hooks/billing/useAllowance';
import { createThemedStyles } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/export';

const FORMAT_ICONS: Record<ExportFormat, LucideIcon> = {
  allData: Archive,
  pdf: FileText,
  csv: Table,
  json: Braces,
};

interface FormatPickerProps {
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

function FormatCard({
  format,
  selectedFormat,
  onSelect,
}: FormatPickerProps & { format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const needsPremium = useAllowance().data?.isPremium === false && format !== 'allData';
  const isSelected = format === selectedFormat;
  const title = t(`dataExport.formats.${format}.title`);
  const description = t(`dataExport.formats.${format}.description`);
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      label={[title, needsPremium && 'Premium', description].filter(Boolean).join(', ')}
      onPress={() => onSelect(format)}
      style={[styles.card, isSelected && styles.selected]}
      testID={`option-format-${format}`}
    >
      <Row gap="md">
        <IconCircle icon={FORMAT_ICONS[format]} size={isCompact ? 32 : 40} />
        <Stack isFlexible>
          <Row canWrap style={styles.titleLine}>
            <AppText variant="bodyStrong">{title}</AppText>
            {needsPremium && <Tag label="Premium" color="warning" />}
          </Row>
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        </Stack>
        <SelectionIndicator shape="radio" isSelected={isSelected} />
      </Row>
    </PressableCard>
  );
}

export function FormatPicker(props: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('dataExport.format')}>
      {EXPORT_FORMATS.map((format) => (
        <FormatCard key={format} format={format} {...props} />
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  selected: { borderColor: colors.accent },
  titleLine: { columnGap: SPACING.sm },
}));
