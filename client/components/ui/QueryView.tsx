import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Banner } from './Banner';
import { BannerActions } from './BannerParts';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Stack } from './Stack';
import { StatusView } from './StatusView';
import { TextButton } from './TextButton';

export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <FadeIn style={styles.container} testID="state-loading">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </FadeIn>
  );
}

interface ReadErrorViewProps {
  onRetry: () => unknown;
  /** Shows a banner, which fits between a list's controls and a floating button. */
  isInline?: boolean;
}

export function ReadErrorView({ onRetry, isInline }: ReadErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const status = {
    icon: DatabaseZap,
    color: 'error',
    title: t('common.readFailed.title'),
    message: t('common.readFailed.message'),
    testID: 'state-read-error',
  } as const;
  const action = { label: t('common.retry'), onPress: onRetry, testID: 'button-retry' };
  if (isInline) {
    return (
      <Banner {...status}>
        <BannerActions>
          <TextButton {...action} />
        </BannerActions>
      </Banner>
    );
  }
  return (
    <Stack style={styles.container}>
      <StatusView {...status}>
        <Button {...action} />
      </StatusView>
    </Stack>
  );
}

interface QueryViewProps<Data> extends Pick<ReadErrorViewProps, 'isInline'> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a database query, so that a failed read is never shown as empty data. */
export function QueryView<Data>({ query, isInline, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ReadErrorView onRetry={query.refetch} isInline={isInline} />;
  return query.data === undefined ? <LoadingView /> : children(query.data);
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
