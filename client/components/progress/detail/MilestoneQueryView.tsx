import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, StatusView } from '@/components/ui';
import type { MilestoneDetail } from '@/lib/db';

interface MilestoneQueryViewProps {
  query: UseQueryResult<MilestoneDetail | null>;
  children: (milestone: MilestoneDetail) => ReactNode;
}

/** A QueryView with a state for a milestone that was deleted on another device. */
export function MilestoneQueryView({ query, children }: MilestoneQueryViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView query={query}>
      {(milestone) =>
        milestone ? (
          children(milestone)
        ) : (
          <StatusView
            icon={Target}
            color="textSecondary"
            title={t('progress.detail.notFound.title')}
            message={t('progress.detail.notFound.message')}
            testID="state-not-found"
          >
            <Button
              variant="secondary"
              label={t('progress.detail.notFound.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Progress' }, { pop: true })}
              testID="button-leave"
            />
          </StatusView>
        )
      }
    </QueryView>
  );
}
