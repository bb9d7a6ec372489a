import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneChangeBar } from '@/components/progress/MilestoneChangeBar';
import { Button, Card, ListGroup, Note, SectionHeader, Stack, StatusView } from '@/components/ui';
import type { ImportResult, RejectedRow } from '@/lib/import';
import { ImportFrame } from './ImportFrame';
import { PlanMetrics } from './PlanMetrics';
import { RejectedRowView } from './preview/PreviewRows';

/** The preview has the full list. */
const MAX_LISTED_ROW_COUNT = 50;

function RejectedRows({ rows }: { rows: RejectedRow[] }): ReactNode {
  const { t } = useTranslation();
  const listedRows = rows.slice(0, MAX_LISTED_ROW_COUNT);
  const title = t('dataImport.metrics.rejected');
  const fraction = t('dataImport.fraction', { part: listedRows.length, total: rows.length });
  return (
    <>
      <SectionHeader title={listedRows.length < rows.length ? `${title} · ${fraction}` : title} />
      <Note text={t('dataImport.summary.rejectedHint')} />
      <ListGroup>
        {listedRows.map((row, index) => (
          <RejectedRowView key={index} row={row} />
        ))}
      </ListGroup>
    </>
  );
}

interface SummaryStepProps {
  result: ImportResult;
  onUndo: () => Promise<void>;
}

export function SummaryStep({ result: { plan, reward }, onUndo }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ImportFrame
      footer={
        <>
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('dataImport.summary.undo')}
            onPress={onUndo}
            testID="button-undo-import"
          />
          <Button
            label={t('common.done')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Logbook' }))}
            testID="button-finish-import"
          />
        </>
      }
    >
      <StatusView
        icon={Check}
        color="success"
        title={t('dataImport.summary.title')}
        message={t('dataImport.summary.reward', { xp: reward.xpGained, level: reward.levelAfter })}
        testID="state-import-summary"
      >
        <PlanMetrics plan={plan} />
        {reward.milestoneChanges.length > 0 && (
          <>
            <SectionHeader title={t('dataImport.summary.milestones')} />
            <Card>
              <Stack gap="lg">
                {reward.milestoneChanges.map((change) => (
                  <MilestoneChangeBar key={change.id} change={change} />
                ))}
              </Stack>
            </Card>
          </>
        )}
        {plan.rejectedRows.length > 0 && <RejectedRows rows={plan.rejectedRows} />}
      </StatusView>
    </ImportFrame>
  );
}
