import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { RADIUS, SPACING, THEME_COLORS } from '@/constants/theme';

/** What lies over the camera image is dark in both themes. */
const OVERLAY_COLORS = THEME_COLORS.dark;
const CORNER_SIZE = 36;
const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface ViewfinderProps {
  hint: string;
  /** A chip at the top edge of the frame guide. */
  action: ReactNode;
  /** The camera, positioned absolutely. */
  children: ReactNode;
}

export function Viewfinder({ hint, action, children }: ViewfinderProps): ReactNode {
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.guide}>
        {CORNERS.map((position, cornerIndex) => (
          <View
            key={cornerIndex}
            style={[styles.corner, position, { transform: [{ rotate: `${cornerIndex * 90}deg` }] }]}
          />
        ))}
      </View>
      <View style={styles.action}>{action}</View>
      <View style={styles.hint}>
        <AppText variant="small" isCentered aria-live="polite" style={styles.hintText}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    gap: SPACING.sm,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: OVERLAY_COLORS.surfaceRaised,
  },
  guide: { flexGrow: 1, marginHorizontal: SPACING.xs, marginTop: SPACING.xs },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.input,
    borderColor: OVERLAY_COLORS.accent,
  },
  action: { position: 'absolute', top: SPACING.sm, left: 0, right: 0, alignItems: 'center' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: OVERLAY_COLORS.backdrop,
  },
  hintText: { color: OVERLAY_COLORS.text },
});
