import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileX from 'lucide-react-native/icons/file-x';
import Hospital from 'lucide-react-native/icons/hospital';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, IconCircle, Row, Stack } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import { ProfileContext } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import type { LegalDocument } from '@/navigation/routes';
import { FREE_LIMITS, TRIAL_DAY_COUNT } from '@shared/billing';
import { TERMS_VERSION } from '@shared/profile';

const NOTICE_ICONS: Record<string, LucideIcon> = {
  purpose: BookOpen,
  noAdvice: Ban,
  notOfficial: FileX,
  drafts: ScanText,
  sent: Smartphone,
  kept: Lock,
  hospital: Hospital,
};

interface SectionCardProps {
  icon?: LucideIcon;
  title: string;
  body: string;
}

function SectionCard({ icon, title, body }: SectionCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        {icon && <IconCircle icon={icon} color="info" />}
        <Stack isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
        </Stack>
      </Row>
      <AppText color="textSecondary" selectable>
        {body}
      </AppText>
    </Card>
  );
}

function VersionLine(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const profile = use(ProfileContext);
  const acceptedAt = profile?.termsVersion === TERMS_VERSION && profile.termsAcceptedAt;
  return (
    <AppText variant="caption" color="textSecondary" isCentered testID="text-terms-version">
      {t('legal.version', { version: TERMS_VERSION })}
      {acceptedAt && `, ${t('legal.acceptedOn', { date: formatTimestampDate(acceptedAt) })}`}
    </AppText>
  );
}

export function LegalDocumentView({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation();
  const { company } = useServices().config;
  const sections: Record<string, SectionCardProps> = t(`legal.${document}.sections`, {
    returnObjects: true,
    ...FREE_LIMITS,
    trialDayCount: TRIAL_DAY_COUNT,
  });
  return (
    <>
      <AppText role="heading" variant="title">
        {t(`legal.${document}.title`)}
      </AppText>
      {Object.entries(sections).map(([name, section]) => (
        <SectionCard key={name} icon={NOTICE_ICONS[name]} {...section} />
      ))}
      <SectionCard
        title={t('legal.company.title')}
        body={
          company
            ? [company.name, company.address, company.email].join('\n')
            : t('legal.company.missing')
        }
      />
      <VersionLine />
    </>
  );
}
