import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EntryList } from '@/components/entry/EntryList';
import {
  AppText,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
  Stack,
  StatusView,
  TextButton,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useMilestoneMembership } from '@/hooks/progress/useMilestoneMembership';
import { useFormatters } from '@/hooks/useLocale';
import type { MilestoneDetail } from '@/lib/db';
import { ForecastCard } from './ForecastCard';
import { MilestoneRules } from './MilestoneRules';

const MAX_LARGE_NAME_LENGTH = 18;

interface MilestoneEntriesProps {
  milestone: MilestoneDetail;
}

function MilestoneSummary({ milestone }: MilestoneEntriesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const { id: milestoneId, dueDate, excludedCount, syncState } = milestone;
  const subtitleParts = [
    t(`common.milestoneTypes.${milestone.type}`),
    dueDate && t('progress.detail.dueDate', { date: formatLongDate(dueDate) }),
    syncState !== 'synced' && t(`sync.marks.${syncState}`),
  ];
  return (
    <>
      <Stack gap="xs">
        <AppText
          role="heading"
          variant={milestone.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
        >
          {milestone.name}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {subtitleParts.filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <ForecastCard milestone={milestone} />
      <MilestoneRules milestone={milestone} />
      {excludedCount > 0 && (
        <ListGroup>
          <ListRow
            icon={Undo2}
            label={t('progress.detail.removed', { count: excludedCount })}
            onPress={() => navigation.navigate('TagEntries', { milestoneId, mode: 'restore' })}
            testID="button-removed-entries"
          />
        </ListGroup>
      )}
      <SectionHeader
        title={t('progress.detail.matching', { count: milestone.count - milestone.initialCount })}
        action={
          <TextButton
            icon={Plus}
            label={t('progress.detail.tagEntries')}
            onPress={() => navigation.navigate('TagEntries', { milestoneId, mode: 'tag' })}
            testID="button-tag-entries"
          />
        }
      />
    </>
  );
}

/** The entries that count toward a milestone, below its summary. */
export function MilestoneEntries({ milestone }: MilestoneEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { removeEntry } = useMilestoneMembership(milestone.id);
  return (
    <EntryList
      filter={{ milestoneId: milestone.id }}
      renderHeader={() => <MilestoneSummary milestone={milestone} />}
      renderAccessory={({ entry }) => (
        <IconButton
          icon={CircleMinus}
          iconSize={20}
          color="textSecondary"
          label={t('progress.removal.label', { procedure: entry.procedure })}
          onPress={() => removeEntry(entry)}
          style={styles.removeButton}
          testID="button-remove-match"
        />
      )}
      emptyState={
        <StatusView
          icon={TagIcon}
          title={t('progress.detail.empty.title')}
          message={t('progress.detail.empty.message')}
          testID="state-no-matching-entries"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the edge of the row.
  removeButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
