import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { closeDialog, useDialogStore } from '@/stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { Stack } from './Stack';

/** Renders the dialog requested with `showDialog`. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  const { title, message, icon, isDestructive, confirmLabel, alternativeLabel, cancelLabel } =
    dialog;
  return (
    <Overlay isTopmost label={title} onClose={() => closeDialog('cancel')} style={styles.overlay}>
      <FadeIn offsetY={12} style={styles.dialog} testID="dialog">
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm">
            {icon && (
              <IconCircle icon={icon} color={isDestructive ? 'error' : 'accent'} size={44} />
            )}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Stack>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog('confirm')}
              testID="button-dialog-confirm"
            />
            {alternativeLabel ? (
              <Button
                label={alternativeLabel}
                variant="secondary"
                onPress={() => closeDialog('alternative')}
                testID="button-dialog-alternative"
              />
            ) : null}
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => closeDialog('cancel')}
                testID="button-dialog-cancel"
              />
            )}
          </Stack>
        </ScrollView>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.xl, padding: 20 },
}));
