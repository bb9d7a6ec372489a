import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryFormTarget } from '@/lib/entry';
import type { MilestoneFields } from '@shared/milestone';

export const LEGAL_DOCUMENTS = ['notice', 'terms', 'privacy'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** The limit that opened the Paywall, or `upgrade` when the user opened it. */
export type PaywallReason = 'scans' | 'voice' | 'milestones' | 'export' | 'upgrade';

export type TabRoutes = {
  Logbook: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignInCode: { email: string };
  Setup: undefined;
  Legal: { document: LegalDocument };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  EntryForm: EntryFormTarget | undefined;
  EntryDetail: { entryId: string };

  Scan: undefined;
  Dictate: undefined;
  Review: { captureId: string };

  /** `period` is `YYYY` or `YYYY-MM`. */
  PeriodEntries: { period: string };
  Achievements: undefined;

  MilestoneDetail: { milestoneId: string };
  TagEntries: { milestoneId: string; mode: 'tag' | 'restore' };

  MilestoneForm: { milestoneId?: string; initialFields?: Partial<MilestoneFields> } | undefined;
  MilestoneTemplates: undefined;
  MilestoneTemplate: { templateId: string };

  EditProfile: undefined;
  Paywall: { reason: PaywallReason };
  DeleteAccount: undefined;

  Sync: undefined;
  Conflict: { conflictId: string };

  Export: undefined;

  Import: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
