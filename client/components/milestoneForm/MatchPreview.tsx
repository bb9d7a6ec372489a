import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { AppText, Card, IconCircle, Note, QueryView, Row, Stack } from '@/components/ui';
import { DURATION_MS } from '@/constants/theme';
import type { MilestoneControl } from '@/hooks/milestone/useMilestoneEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useLocale';
import { previewRules, type EntryPreview } from '@/lib/db';
import { listKeywords, toMilestoneFields, type MilestoneFormValues } from '@/lib/milestone';
import type { MilestoneRules } from '@shared/milestone';

function selectRules(values: MilestoneFormValues): MilestoneRules {
  const { keywords, wholeWordKeywords, excludedKeywords, matchesAnyProcedure, roles } =
    toMilestoneFields(values);
  return { keywords, wholeWordKeywords, excludedKeywords, matchesAnyProcedure, roles };
}

function ExampleRows({ examples }: Pick<EntryPreview, 'examples'>): ReactNode {
  const { formatNumber } = useFormatters();
  return examples.map((example) => (
    <Row key={example.text} gap="md" accessible>
      <Stack isFlexible>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {example.text}
        </AppText>
      </Stack>
      <AppText variant="smallStrong" isTabular>
        {formatNumber(example.entryCount)}
      </AppText>
    </Row>
  ));
}

interface MatchPreviewProps {
  control: MilestoneControl;
  /** Includes the manual tags and exclusions of this stored milestone. */
  milestoneId?: string;
}

/** A live count of the entries that the form's rules match, with the most frequent of them. */
export function MatchPreview({ control, milestoneId }: MatchPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [rules] = useDebounce(useWatch({ control, compute: selectRules }), DURATION_MS.debounce);
  const query = useDatabaseQuery(
    ['rulePreview', milestoneId, rules],
    (connection) => previewRules(connection, { ...rules, id: milestoneId }),
    { keepsPreviousData: true },
  );
  const isManualOnly = !rules.matchesAnyProcedure && listKeywords(rules).length === 0;
  return (
    <QueryView query={query}>
      {({ entryCount, examples, otherRoleCount, excluded }) => (
        <Card testID="card-match-preview">
          <Row gap="md">
            <IconCircle icon={ListChecks} />
            <Stack isFlexible>
              <AppText variant="bodyStrong" aria-live="polite">
                {t('milestone.preview.matchCount', { count: entryCount })}
              </AppText>
            </Stack>
          </Row>
          <ExampleRows examples={examples} />
          {isManualOnly && <Note text={t('milestone.preview.manualOnly')} />}
          {otherRoleCount > 0 && (
            <Note
              text={t('milestone.preview.otherRoles', {
                entries: t('common.entryCount', { count: otherRoleCount }),
              })}
            />
          )}
          {excluded.entryCount > 0 && (
            <Stack gap="sm" testID="list-excluded-procedures">
              <AppText variant="smallStrong">
                {t('milestone.preview.excluded', {
                  entries: t('common.entryCount', { count: excluded.entryCount }),
                })}
              </AppText>
              <ExampleRows examples={excluded.examples} />
            </Stack>
          )}
        </Card>
      )}
    </QueryView>
  );
}
