import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/ui';
import type { CaptureKind } from '@shared/draft';

const TEST_ID_BY_KIND = { scan: 'screen-scan', voice: 'screen-dictate' };

interface CaptureFrameProps {
  kind: CaptureKind;
  footer?: ReactNode;
  hasFooterDivider?: boolean;
  children: ReactNode;
}

/** The screen around each step of Scan and Dictate. */
export function CaptureFrame({ kind, children, ...footerProps }: CaptureFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t(`capture.${kind}.title`)} exit="close" />}
      {...footerProps}
      testID={TEST_ID_BY_KIND[kind]}
    >
      {children}
    </Screen>
  );
}
