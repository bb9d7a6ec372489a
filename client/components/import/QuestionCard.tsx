import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import {
  AppText,
  Card,
  ChoiceField,
  Icon,
  Row,
  Stack,
  type ChoiceFieldProps,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';

/** A choice that stays highlighted until it is made. */
export function QuestionCard<Value extends string>({
  title,
  ...fieldProps
}: ChoiceFieldProps<Value> & { title: string }): ReactNode {
  const styles = useStyles();
  const isAnswered = fieldProps.selection !== null;
  return (
    <Card style={[styles.card, !isAnswered && styles.unanswered]}>
      <Row gap="sm">
        <Stack isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
        </Stack>
        <Icon
          icon={isAnswered ? CircleCheck : CircleQuestionMark}
          color={isAnswered ? 'accent' : 'warning'}
        />
      </Row>
      <ChoiceField hasTwoColumns {...fieldProps} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.md },
  unanswered: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
}));
