import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Screen, StatusView } from '@/components/ui';

interface UnavailableEntryScreenProps {
  query: UseQueryResult;
  header: ReactNode;
  /** Selects the text for a record that no longer exists. */
  section: 'detail' | 'review';
  testID: string;
}

/** Stands in for a screen whose entry or draft is loading, unreadable or deleted. */
export function UnavailableEntryScreen({
  query,
  header,
  section,
  testID,
}: UnavailableEntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={header} testID={testID}>
      <QueryView query={query}>
        {() => (
          <StatusView
            icon={FileX}
            color="textSecondary"
            title={t(`entry.${section}.notFound.title`)}
            message={t(`entry.${section}.notFound.message`)}
            testID="state-not-found"
          >
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => navigation.isFocused() && navigation.goBack()}
              testID="button-leave"
            />
          </StatusView>
        )}
      </QueryView>
    </Screen>
  );
}
