import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplatePicker } from '@/components/milestoneForm/TemplatePicker';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getAllowance } from '@/lib/billing';
import { listMilestones } from '@/lib/db';
import type { ScreenProps } from '@/navigation/routes';
import { MILESTONE_TEMPLATES } from '@shared/catalog';

export function MilestoneTemplateScreen({ route }: ScreenProps<'MilestoneTemplate'>): ReactNode {
  const { t } = useTranslation();
  const template = MILESTONE_TEMPLATES.find(({ id }) => id === route.params.templateId);
  const query = useDatabaseQuery(['templateLimits'], async (connection) => ({
    existingNames: (await listMilestones(connection)).map(({ name }) => name),
    remainingCount: (await getAllowance(connection)).milestones.remainingCount,
  }));
  if (template && query.data) return <TemplatePicker template={template} {...query.data} />;
  return (
    <Screen
      header={<ScreenHeader title={t('milestone.templates.title')} />}
      testID="screen-milestone-template"
    >
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
