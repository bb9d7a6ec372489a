import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Stack } from './Stack';
import { StatusView } from './StatusView';

export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <FadeIn style={styles.container} testID="state-loading">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </FadeIn>
  );
}

export function ReadErrorView({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack style={styles.container}>
      <StatusView
        icon={DatabaseZap}
        color="error"
        title={t('common.readFailed.title')}
        message={t('common.readFailed.message')}
        testID="state-read-error"
      >
        <Button
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.retryButton}
          testID="button-retry"
        />
      </StatusView>
    </Stack>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a database query, so that a failed read is never shown as empty data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ReadErrorView onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingView /> : children(query.data);
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  // Narrow enough to stay clear of a floating button.
  retryButton: { alignSelf: 'center', minWidth: 160 },
});
