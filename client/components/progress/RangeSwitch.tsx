import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row, Touchable } from '@/components/ui';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import type { TimelineRange } from '@/lib/progress/periods';

const OPTIONS = ['recent', 'all'] as const;

interface RangeSwitchProps {
  /** Null while the chart shows a single year. */
  range: TimelineRange | null;
  onChange: (range: TimelineRange) => void;
}

export function RangeSwitch({ range, onChange }: RangeSwitchProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('progress.timeline.range')} gap="xs">
      {OPTIONS.map((option) => {
        const label = t(option === 'all' ? 'common.all' : 'progress.timeline.recent');
        const isSelected = option === range;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onChange(option)}
            style={styles.target}
            testID={`chip-timeline-${option}`}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
}));
