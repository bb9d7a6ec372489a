import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** Hiding fewer items would save no more space than the button takes. */
const MIN_HIDDEN_COUNT = 2;

interface CollapsibleProps<Item> {
  items: readonly Item[];
  collapsedCount: number;
  children: (visibleItems: readonly Item[]) => ReactNode;
  /** The test id of the button. */
  testID: string;
}

/** Renders the first `collapsedCount` items, followed by a button that shows them all. */
export function Collapsible<Item>({
  items,
  collapsedCount,
  children,
  testID,
}: CollapsibleProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const canCollapse = items.length >= collapsedCount + MIN_HIDDEN_COUNT;
  return (
    <>
      {children(canCollapse && !isExpanded ? items.slice(0, collapsedCount) : items)}
      {canCollapse && (
        <TextButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={
            isExpanded
              ? t('progress.showFewer')
              : t('progress.showAll', { totalCount: items.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
          testID={testID}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the touch target.
  button: { marginVertical: -SPACING.sm },
});
