import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useColors';
import { translateValidationCode } from '@/lib/i18n/translateValidationCode';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useScrollToView } from './ScreenScrollView';
import { Row } from './Stack';

export interface FieldProps {
  label: string;
  /** A ValidationCode, which is translated here, or translated text. */
  error?: string;
  /** Flags a value that the user should check or supply. */
  warning?: string;
  hint?: string;
  /** Marks a value that came from a draft, such as "From scan". */
  highlightLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** The control's test id. Its messages add `-error`, `-warning` and `-highlight`. */
  testID?: string;
}

/** The ref that react-hook-form uses to bring the first invalid field into view. */
export type FieldRef = Ref<{ focus: () => void }>;

interface FieldMessageProps {
  text: string;
  tone: 'error' | 'warning';
  testID?: string;
}

function FieldMessage({ text, tone, testID }: FieldMessageProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(tone === 'error' ? [text] : []);
  return (
    <Row
      gap="xs"
      align="flex-start"
      role={tone === 'error' ? 'alert' : undefined}
      testID={testID && `${testID}-${tone}`}
    >
      <Icon icon={CircleAlert} color={tone} size={16} />
      <AppText variant="caption" color={tone} style={styles.shrinkable}>
        {text}
      </AppText>
    </Row>
  );
}

/** Puts a label above a form control and its message below. */
export function Field({
  label,
  error,
  warning,
  hint,
  highlightLabel,
  style,
  testID,
  ref,
  children,
}: FieldProps & { ref?: FieldRef; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }));
  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      <Row justify="space-between" canWrap>
        <AppText variant="label" color="textSecondary" style={styles.shrinkable}>
          {label}
        </AppText>
        {highlightLabel ? (
          <Row gap="xs" style={styles.highlightLabel} testID={testID && `${testID}-highlight`}>
            <Icon icon={Sparkle} color="warning" size={12} />
            <AppText variant="captionStrong" color="warning">
              {highlightLabel}
            </AppText>
          </Row>
        ) : null}
      </Row>
      {children}
      {error ? (
        <FieldMessage tone="error" text={translateValidationCode(t, error)} testID={testID} />
      ) : null}
      {!error && warning ? <FieldMessage tone="warning" text={warning} testID={testID} /> : null}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the style of an input's box for the state of its field. */
export function useInputBoxStyle(
  { error, warning, highlightLabel }: Partial<FieldProps>,
  isFocused: boolean,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    Boolean(highlightLabel) && styles.highlighted,
    Boolean(warning) && styles.flagged,
    isFocused && styles.focused,
    Boolean(error) && styles.invalid,
  ];
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  // Keeps it apart from the label of a field in the next column.
  highlightLabel: { paddingRight: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  box: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
  flagged: { borderColor: colors.warning, borderStyle: 'dashed' },
  focused: { borderColor: colors.accent, borderStyle: 'solid' },
  invalid: { borderColor: colors.error, borderStyle: 'solid' },
}));
