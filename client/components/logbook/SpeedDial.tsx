import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FadeIn,
  IconButton,
  IconCircle,
  Overlay,
  Stack,
  Touchable,
} from '@/components/ui';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAddActions } from '@/hooks/logbook/useAddActions';
import { createThemedStyles } from '@/hooks/useColors';

const BUTTON_SIZE = 56;

/** The floating add button. Its actions open upward, with Scan nearest to the thumb. */
export function SpeedDial(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useAddActions();
  const tabBarHeight = useBottomTabBarHeight();
  const [isOpen, setIsOpen] = useState(false);
  const closeDial = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Plus}
        iconSize={28}
        color="onAccent"
        label={t('logbook.add.open')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles.floating]}
        testID="button-add"
      />
      {isOpen && (
        <Overlay label={t('logbook.add.open')} onClose={closeDial} style={styles.overlay}>
          <Stack gap="md" align="flex-end" style={[styles.menu, { marginBottom: tabBarHeight }]}>
            <Stack gap="sm" align="flex-end" style={styles.actions}>
              {actions.map(({ name, icon, title, onPress }, index) => (
                <FadeIn key={name} offsetY={(index + 1) * SPACING.md}>
                  <Touchable
                    label={title}
                    onPress={() => {
                      closeDial();
                      return onPress();
                    }}
                    style={styles.action}
                    testID={`button-add-${name}`}
                  >
                    <AppText variant="bodyStrong">{title}</AppText>
                    <IconCircle icon={icon} size={42} />
                  </Touchable>
                </FadeIn>
              ))}
            </Stack>
            <IconButton
              icon={X}
              iconSize={28}
              color="onAccent"
              label={t('common.close')}
              onPress={closeDial}
              style={styles.button}
            />
          </Stack>
        </Overlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, backgroundColor: colors.accent },
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
  },
  overlay: { justifyContent: 'flex-end' },
  menu: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'column-reverse' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 6,
    paddingLeft: 20,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
