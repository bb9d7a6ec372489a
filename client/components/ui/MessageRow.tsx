import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { TextVariant } from '@/constants/theme';
import { AccessoryRow } from './AccessoryRow';
import { AppText } from './AppText';
import { Row, Stack } from './Stack';

export interface MessageProps {
  title: string;
  message?: string;
  /** Truncates a message that holds the user's own text. */
  maxMessageLineCount?: number;
  /** A short action or tag at the end of the row. */
  accessory?: ReactNode;
}

interface MessageRowProps extends MessageProps {
  icon: ReactNode;
  titleVariant: TextVariant;
  textStyle?: ViewStyle;
}

/** The title row of a banner or toast. */
export function MessageRow({
  icon,
  title,
  titleVariant,
  textStyle,
  message,
  maxMessageLineCount,
  accessory,
}: MessageRowProps): ReactNode {
  return (
    <Row gap="md">
      {icon}
      <Stack isFlexible>
        <AccessoryRow accessory={accessory}>
          <Stack style={textStyle}>
            <AppText variant={titleVariant}>{title}</AppText>
            {message ? (
              <AppText variant="small" color="textSecondary" numberOfLines={maxMessageLineCount}>
                {message}
              </AppText>
            ) : null}
          </Stack>
        </AccessoryRow>
      </Stack>
    </Row>
  );
}
