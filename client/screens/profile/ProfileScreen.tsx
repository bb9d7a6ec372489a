import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortNotice } from '@/components/legal/ShortNotice';
import { PlanCard } from '@/components/profile/PlanCard';
import { Preferences } from '@/components/profile/Preferences';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import {
  ActionCard,
  AppText,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  TabHeader,
} from '@/components/ui';
import { useAllowance } from '@/hooks/billing/useAllowance';
import { useSignOut } from '@/hooks/profile/useSignOut';
import { useLocale } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { getSpecialtyName } from '@shared/catalog';

function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { email } = useSession().user;
  const { displayName, specialty, stage } = useProfile();
  const [title = email, ...details] = [
    displayName,
    specialty && getSpecialtyName(specialty, locale),
    stage && t(`profile.stages.${stage}`),
  ].filter((text) => text !== null);
  return (
    <ActionCard
      icon={User}
      title={title}
      description={`${details.join(' · ')}\n${email}`}
      onPress={() => navigation.navigate('EditProfile')}
      testID="button-edit-profile"
    />
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useServices().config;
  const allowanceQuery = useAllowance();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={t('common.tabs.profile')} />} testID="screen-profile">
      <IdentityCard />
      <QueryView query={allowanceQuery}>
        {(allowance) => <PlanCard allowance={allowance} />}
      </QueryView>

      <SectionHeader title={t('profile.sections.preferences')} />
      <Preferences />

      <SectionHeader title={t('profile.sections.data')} />
      <ListGroup>
        <SyncStatusRow label={t('sync.title')} onPress={() => navigation.navigate('Sync')} />
        <ListRow
          icon={Share}
          label={t('profile.export')}
          onPress={() => navigation.navigate('Export')}
          testID="button-open-export"
        />
        <ListRow
          icon={Download}
          label={t('profile.import')}
          onPress={() => navigation.navigate('Import')}
          testID="button-open-import"
        />
        <ListRow
          icon={Info}
          label={t('profile.legal')}
          onPress={() => navigation.navigate('Legal', { document: 'notice' })}
          testID="button-open-legal"
        />
      </ListGroup>

      <SectionHeader title={t('profile.sections.account')} />
      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t('profile.signOut.action')}
          onPress={signOut}
          testID="button-sign-out"
        />
        <ListRow
          icon={Trash}
          label={t('profile.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="button-delete-account"
        />
      </ListGroup>

      <ShortNotice />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('profile.version', { version })}
      </AppText>
    </Screen>
  );
}
