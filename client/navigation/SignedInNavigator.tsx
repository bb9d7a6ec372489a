import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isSetupRequired } from '@/lib/db';
import { DictateScreen } from '@/screens/capture/DictateScreen';
import { ReviewScreen } from '@/screens/capture/ReviewScreen';
import { ScanScreen } from '@/screens/capture/ScanScreen';
import { EntryDetailScreen } from '@/screens/logbook/EntryDetailScreen';
import { EntryFormScreen } from '@/screens/logbook/EntryFormScreen';
import { LegalScreen } from '@/screens/onboarding/LegalScreen';
import { SetupScreen } from '@/screens/onboarding/SetupScreen';
import { ConflictScreen } from '@/screens/profile/ConflictScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ExportScreen } from '@/screens/profile/ExportScreen';
import { ImportScreen } from '@/screens/profile/ImportScreen';
import { PaywallScreen } from '@/screens/profile/PaywallScreen';
import { SyncScreen } from '@/screens/profile/SyncScreen';
import { AchievementsScreen } from '@/screens/progress/AchievementsScreen';
import { MilestoneDetailScreen } from '@/screens/progress/MilestoneDetailScreen';
import { MilestoneFormScreen } from '@/screens/progress/MilestoneFormScreen';
import { MilestoneTemplateScreen } from '@/screens/progress/MilestoneTemplateScreen';
import { MilestoneTemplatesScreen } from '@/screens/progress/MilestoneTemplatesScreen';
import { PeriodEntriesScreen } from '@/screens/progress/PeriodEntriesScreen';
import { TagEntriesScreen } from '@/screens/progress/TagEntriesScreen';
import { AppStack, Route, RouteGroup, TASK_OPTIONS } from './AppStack';
import { TabNavigator } from './TabNavigator';

function SetupNavigator(): ReactNode {
  return (
    <AppStack>
      <Route name="Setup" component={SetupScreen} />
      {/* Declining new terms must not block taking the data out or erasing it. */}
      <Route name="Export" component={ExportScreen} />
      <Route name="DeleteAccount" component={DeleteAccountScreen} />
      <Route name="Paywall" component={PaywallScreen} options={TASK_OPTIONS} />
      <Route name="Legal" component={LegalScreen} />
    </AppStack>
  );
}

function MainNavigator(): ReactNode {
  return (
    <AppStack>
      <Route name="Tabs" component={TabNavigator} />
      <Route name="EntryDetail" component={EntryDetailScreen} />
      <Route name="PeriodEntries" component={PeriodEntriesScreen} />
      <Route name="Achievements" component={AchievementsScreen} />
      <Route name="MilestoneDetail" component={MilestoneDetailScreen} />
      <Route name="MilestoneTemplates" component={MilestoneTemplatesScreen} />
      <Route name="MilestoneTemplate" component={MilestoneTemplateScreen} />
      <Route name="EditProfile" component={EditProfileScreen} />
      <Route name="Sync" component={SyncScreen} />
      <Route name="Conflict" component={ConflictScreen} />
      <Route name="Export" component={ExportScreen} />
      <Route name="Import" component={ImportScreen} />
      <Route name="DeleteAccount" component={DeleteAccountScreen} />
      <Route name="Legal" component={LegalScreen} />
      <RouteGroup screenOptions={TASK_OPTIONS}>
        <Route name="EntryForm" component={EntryFormScreen} />
        <Route name="Scan" component={ScanScreen} />
        <Route name="Dictate" component={DictateScreen} />
        <Route name="Review" component={ReviewScreen} />
        <Route name="MilestoneForm" component={MilestoneFormScreen} />
        <Route name="TagEntries" component={TagEntriesScreen} />
        <Route name="Paywall" component={PaywallScreen} />
      </RouteGroup>
    </AppStack>
  );
}

export function SignedInNavigator(): ReactNode {
  const query = useDatabaseQuery(['isSetupRequired'], isSetupRequired);
  return (
    <QueryView query={query}>
      {(isRequired) => (isRequired ? <SetupNavigator /> : <MainNavigator />)}
    </QueryView>
  );
}
