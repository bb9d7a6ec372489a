import type { ImportPlan, ImportSettings } from '@/lib/import';

export type EditorName = 'columns' | 'roles';

export interface StepProps {
  /** Lags behind `settings` while the preview updates. */
  plan: ImportPlan;
  settings: ImportSettings;
  onChangeSettings: (settings: ImportSettings) => void;
}
