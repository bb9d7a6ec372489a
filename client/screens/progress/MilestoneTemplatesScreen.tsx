import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListGroup, ListRow, Screen, ScreenHeader, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import {
  MILESTONE_TEMPLATES,
  createProcedureMilestone,
  listCommonProcedures,
  type MilestoneTemplate,
} from '@shared/catalog';

export function MilestoneTemplatesScreen({
  navigation,
}: ScreenProps<'MilestoneTemplates'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { specialty } = useProfile();
  const commonProcedures = listCommonProcedures(specialty, locale);
  const getRank = ({ specialtyIds }: MilestoneTemplate): number =>
    specialtyIds.includes(specialty ?? '') ? 0 : 1;
  const templates = [...MILESTONE_TEMPLATES].sort((left, right) => getRank(left) - getRank(right));
  return (
    <Screen
      header={<ScreenHeader title={t('milestone.templates.title')} />}
      testID="screen-milestone-templates"
    >
      <SectionHeader title={t('milestone.templates.czechTrunks')} />
      <ListGroup>
        {templates.map(({ id, names, rows }) => (
          <ListRow
            key={id}
            icon={GraduationCap}
            label={names[locale]}
            description={t('milestone.templates.rowCount', { count: rows.length })}
            onPress={() => navigation.navigate('MilestoneTemplate', { templateId: id })}
            testID={`button-template-${id}`}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('milestone.templates.other.title')} />
      <AppText variant="small" color="textSecondary">
        {t('milestone.templates.other.message')}
      </AppText>
      {commonProcedures.length > 0 && (
        <ListGroup>
          {commonProcedures.map(({ id, name }) => (
            <ListRow
              key={id}
              label={name}
              onPress={() =>
                navigation.navigate('MilestoneForm', {
                  initialFields: createProcedureMilestone(id, locale),
                })
              }
              testID="button-common-procedure"
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
