import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, PressableCard, Row, Stack } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { SHORT_NOTICE, formatShortNotice } from '@shared/notice';

/** The short not-a-medical-device notice, as a card that opens the full one. */
export function ShortNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { title, body } = SHORT_NOTICE[locale];
  return (
    <PressableCard
      label={`${formatShortNotice(locale)} ${t('legal.readFullNotice')}`}
      onPress={() => navigation.navigate('Legal', { document: 'notice' })}
      testID="notice-short"
    >
      <Row gap="md" align="flex-start">
        <Icon icon={Info} color="info" size={22} />
        <Stack isFlexible gap="xs">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {body}
          </AppText>
          <AppText variant="smallStrong" color="accent">
            {t('legal.readFullNotice')}
          </AppText>
        </Stack>
      </Row>
    </PressableCard>
  );
}
