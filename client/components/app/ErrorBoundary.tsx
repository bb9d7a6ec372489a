import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StatusView } from '@/components/ui';

function CrashView({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      testID="screen-crash"
      footer={<Button label={t('common.crash.action')} onPress={onReset} testID="button-retry" />}
    >
      <StatusView
        icon={TriangleAlert}
        color="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors. Resetting it remounts `children`, and so returns to the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onReset={() => this.setState({ hasError: false })} />;
  }
}
