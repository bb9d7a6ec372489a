import type { ReactNode } from 'react';
import { AppText, Row } from '@/components/ui';
import { Mark } from './Mark';

/** The mark, `markSize` points wide, beside the product name. */
export function Wordmark({ markSize = 34 }: { markSize?: number }): ReactNode {
  return (
    <Row accessible role="heading" aria-label="Sutura" style={{ gap: markSize / 4 }}>
      <Mark size={markSize} />
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: markSize * 0.68, lineHeight: markSize }}
      >
        sutura
      </AppText>
    </Row>
  );
}
