import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { AppText, Icon, Row, SelectionIndicator, Stack, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useLocale';
import type { EntryListItem } from '@/lib/db';
import { RoleTag } from './RoleTag';

interface EntryRowProps {
  item: EntryListItem;
  /** When given, the row is a checkbox with this state. */
  isSelected?: boolean;
  onPress: (item: EntryListItem) => unknown;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
}

export function EntryRow({ item, isSelected, onPress, accessory }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatLongDate, formatWeekday } = useFormatters();
  const { entry, syncState, isManualTag } = item;
  const isCheckbox = isSelected !== undefined;
  const details = [
    entry.durationMin && formatDuration(entry.durationMin),
    isManualTag && t('logbook.taggedByUser'),
  ].filter(Boolean);
  const labelParts = [
    entry.procedure,
    formatLongDate(entry.date),
    t(`common.roles.${entry.role}`),
    ...details,
    syncState !== 'synced' && t(`sync.marks.${syncState}`),
  ];
  return (
    <Row gap="sm" style={styles.row}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={styles.content}
        testID="row-entry"
      >
        <Stack align="center" style={styles.date}>
          <AppText variant="heading" isTabular>
            {Number(entry.date.slice(-2))}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatWeekday(entry.date)}
          </AppText>
        </Stack>
        <Stack isFlexible gap="xs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {entry.procedure}
          </AppText>
          <Row canWrap style={styles.details}>
            <RoleTag role={entry.role} />
            <AppText variant="small" color="textSecondary">
              {details.join(' · ')}
            </AppText>
          </Row>
        </Stack>
        {isManualTag && <Icon icon={TagIcon} color="textSecondary" size={18} />}
        <SyncMark syncState={syncState} />
        {isCheckbox && <SelectionIndicator shape="checkbox" isSelected={isSelected} />}
      </Touchable>
      {accessory}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  date: { minWidth: 34 },
  details: { columnGap: SPACING.sm },
}));
