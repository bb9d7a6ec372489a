import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerActions, TextButton } from '@/components/ui';
import type { EntryDetail } from '@/lib/db';
import { VALIDATION_CODES } from '@shared/validation';

/** Explains a conflict or a rejection, and leads to where it is resolved. */
export function SyncProblemBanner({ detail }: { detail: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, syncState, rejection } = detail;
  if (syncState === 'conflict') {
    return (
      <Banner
        icon={GitCompare}
        color="warning"
        title={t('entry.detail.conflict.title')}
        message={t('entry.detail.conflict.message')}
        testID="banner-entry-conflict"
      >
        <BannerActions>
          <TextButton
            label={t('entry.detail.conflict.action')}
            onPress={() => navigation.navigate('Sync')}
            testID="button-compare-versions"
          />
        </BannerActions>
      </Banner>
    );
  }
  if (!rejection) return null;
  const code = VALIDATION_CODES.find((candidate) => candidate === rejection.reason);
  return (
    <Banner
      icon={CloudAlert}
      color="error"
      title={t('entry.detail.rejected.title')}
      message={t(code ? `common.validation.${code}` : 'entry.detail.rejected.unknownReason')}
      testID="banner-entry-rejected"
    >
      <BannerActions>
        <TextButton
          label={t('entry.detail.rejected.action')}
          onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
          testID="button-correct-entry"
        />
      </BannerActions>
    </Banner>
  );
}
