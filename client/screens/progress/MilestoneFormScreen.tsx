import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountFields, NameField, ScheduleFields } from '@/components/milestoneForm/GoalFields';
import { MatchPreview } from '@/components/milestoneForm/MatchPreview';
import { RuleFields } from '@/components/milestoneForm/RuleFields';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  SectionHeader,
  StatusView,
  TextButton,
} from '@/components/ui';
import { useMilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getLiveRecords } from '@/lib/db';
import type { ScreenProps } from '@/navigation/routes';
import type { Milestone, MilestoneFields } from '@shared/milestone';

const TEST_ID = 'screen-milestone-form';

interface MilestoneFormProps {
  original: Milestone | null;
  initialFields?: Partial<MilestoneFields>;
}

function MilestoneForm({ original, initialFields }: MilestoneFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useMilestoneEditor(original, initialFields);
  const isBlank = !original && !initialFields;
  return (
    <Screen
      header={
        <ScreenHeader
          exit="close"
          title={t(original ? 'milestone.form.editTitle' : 'milestone.form.newTitle')}
        />
      }
      footer={
        <Button
          label={t('milestone.form.save')}
          onPress={editor.saveMilestone}
          testID="button-save-milestone"
        />
      }
      testID={TEST_ID}
    >
      {isBlank && (
        <ListGroup>
          <ListRow
            icon={GraduationCap}
            label={t('milestone.templates.open')}
            onPress={() => navigation.navigate('MilestoneTemplates')}
            testID="button-open-templates"
          />
        </ListGroup>
      )}
      <NameField editor={editor} hasSuggestions={isBlank} />
      <CountFields control={editor.control} />
      <SectionHeader title={t('milestone.form.rules')} />
      <RuleFields editor={editor} />
      <MatchPreview control={editor.control} milestoneId={original?.id} />
      <SectionHeader title={t('milestone.form.schedule')} />
      <ScheduleFields control={editor.control} />
      {original && (
        <TextButton
          icon={Trash}
          color="error"
          label={t('milestone.deletion.action')}
          onPress={editor.confirmDeletion}
          testID="button-delete-milestone"
        />
      )}
    </Screen>
  );
}

function StoredMilestoneForm({ milestoneId }: { milestoneId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(
    ['milestoneForm', milestoneId],
    (connection) => getLiveRecords(connection, 'milestones', [milestoneId]),
    { isSnapshot: true },
  );
  const original = query.data?.[0];
  if (original) return <MilestoneForm original={original} />;
  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('milestone.form.editTitle')} />}
      testID={TEST_ID}
    >
      <QueryView query={query}>
        {() => (
          <StatusView
            icon={Trash}
            title={t('milestone.deletion.done')}
            message={t('milestone.deletion.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function MilestoneFormScreen({ route }: ScreenProps<'MilestoneForm'>): ReactNode {
  const { milestoneId, initialFields } = route.params ?? {};
  if (milestoneId) return <StoredMilestoneForm milestoneId={milestoneId} />;
  return <MilestoneForm original={null} initialFields={initialFields} />;
}
