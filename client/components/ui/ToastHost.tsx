import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useToastStore, type ToastOptions } from '@/stores/toastStore';
import { Card } from './Card';
import { FadeIn } from './FadeIn';
import { FloatingLayer } from './FloatingLayer';
import { IconCircle } from './Icon';
import { MessageRow } from './MessageRow';

const VISIBLE_DURATION_MS = 4000;
const TONE_ICONS = { success: Check, error: CircleAlert, warning: CircleAlert, info: Info };

function Toast({
  title,
  message,
  tone = 'success',
  icon,
  accessory,
  content,
}: ToastOptions): ReactNode {
  useAnnouncement([title, message]);
  useEffect(() => {
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <FadeIn offsetY={-16} style={styles.toast}>
      <Card role="status" style={styles.card} testID="toast">
        <MessageRow
          icon={<IconCircle icon={icon ?? TONE_ICONS[tone]} color={tone} size={32} />}
          title={title}
          titleVariant="bodyStrong"
          message={message}
          accessory={accessory}
        />
        {content}
      </Card>
    </FadeIn>
  );
}

/** Renders the toast requested with `showToast`. Touches pass through it. */
export function ToastHost(): ReactNode {
  const { toast, sequenceNumber } = useToastStore();
  if (!toast) return null;
  return (
    <FloatingLayer
      edge={toast.edge}
      onLayout={({ nativeEvent }) => useToastStore.setState({ height: nativeEvent.layout.height })}
    >
      <Toast key={sequenceNumber} {...toast} />
    </FloatingLayer>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  card: { padding: SPACING.md, boxShadow: FLOATING_SHADOW },
});
