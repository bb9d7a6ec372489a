import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, IconCircle } from './Icon';
import { SelectionIndicator } from './SelectionIndicator';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

/** A card of rows with dividers between them. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowTextProps {
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowText({ label, description, value, isDestructive }: RowTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack isFlexible>
      <Row justify="space-between" canWrap style={styles.labelLine}>
        <AppText color={isDestructive ? 'error' : 'text'} style={styles.shrinkable}>
          {label}
        </AppText>
        {value ? (
          <AppText variant="small" color="textSecondary" style={styles.shrinkable}>
            {value}
          </AppText>
        ) : null}
      </Row>
      {description ? (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      ) : null}
    </Stack>
  );
}

function joinRowText({ label, value, description }: RowTextProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

interface ListRowProps extends RowTextProps {
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces the chevron. A row with an interactive accessory must not have `onPress`. */
  accessory?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

export function ListRow({
  icon,
  iconColor,
  accessory,
  onPress,
  testID,
  ...textProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <IconCircle icon={icon} color={textProps.isDestructive ? 'error' : iconColor} size={32} />
      )}
      <RowText {...textProps} />
      {accessory ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={joinRowText(textProps)}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

interface OptionRowProps extends Omit<RowTextProps, 'isDestructive'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
  testID?: string;
}

/** A radio button or checkbox that spans a row. */
export function OptionRow({
  role,
  isSelected,
  isDisabled,
  onPress,
  testID,
  ...textProps
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={joinRowText(textProps)}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
      testID={testID}
    >
      <SelectionIndicator shape={role} isSelected={isSelected} />
      <RowText {...textProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { paddingHorizontal: SPACING.lg },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  labelLine: { columnGap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
}));
