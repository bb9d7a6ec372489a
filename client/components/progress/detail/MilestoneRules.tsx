import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoleTag } from '@/components/entry/RoleTag';
import { Row, Tag } from '@/components/ui';
import { ROLES } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import { Collapsible } from '../Collapsible';

const COLLAPSED_KEYWORD_COUNT = 4;
const COLLAPSED_EXCLUDED_KEYWORD_COUNT = 1;

/** What counts toward a milestone, as tags. */
export function MilestoneRules({ milestone }: { milestone: Milestone }): ReactNode {
  const { t } = useTranslation();
  const { keywords, wholeWordKeywords, excludedKeywords, matchesAnyProcedure, initialCount } =
    milestone;
  const roles = ROLES.filter((role) => milestone.roles.includes(role));
  const procedureLabels = matchesAnyProcedure
    ? [t('progress.rules.anyProcedure')]
    : [
        ...keywords.map((keyword) => t('progress.rules.keyword', { keyword })),
        ...wholeWordKeywords.map((keyword) => t('progress.rules.wholeWord', { keyword })),
      ];

  function renderRoles(): ReactNode {
    // Manual tags count in every role.
    if (procedureLabels.length === 0)
      return <Tag icon={TagIcon} label={t('progress.rules.manualOnly')} />;
    if (roles.length === ROLES.length)
      return <Tag color="accent" label={t('progress.rules.anyRole')} />;
    return roles.map((role) => <RoleTag key={role} role={role} />);
  }

  return (
    <>
      <Row canWrap style={styles.rules} testID="list-rules">
        {renderRoles()}
        {initialCount > 0 && (
          <Tag
            icon={BookOpen}
            color="info"
            label={t('progress.rules.initialCount', { initialCount })}
          />
        )}
        <Collapsible
          items={procedureLabels}
          collapsedCount={COLLAPSED_KEYWORD_COUNT}
          testID="button-expand-keywords"
        >
          {(labels) => labels.map((label, index) => <Tag key={index} label={label} />)}
        </Collapsible>
      </Row>
      {procedureLabels.length > 0 && excludedKeywords.length > 0 && (
        <Row canWrap style={styles.rules} testID="list-excluded-keywords">
          <Collapsible
            items={excludedKeywords}
            collapsedCount={COLLAPSED_EXCLUDED_KEYWORD_COUNT}
            testID="button-expand-excluded-keywords"
          >
            {(visibleKeywords) =>
              visibleKeywords.map((keyword, index) => (
                <Tag key={index} icon={Ban} label={t('progress.rules.excluded', { keyword })} />
              ))
            }
          </Collapsible>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rules: { gap: 6 },
});
