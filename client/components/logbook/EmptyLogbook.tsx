import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard, StatusView, TextButton } from '@/components/ui';
import { useAddActions } from '@/hooks/logbook/useAddActions';

export function EmptyLogbook(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useAddActions();
  return (
    <StatusView
      title={t('logbook.empty.title')}
      message={t('logbook.empty.message')}
      testID="state-empty-logbook"
    >
      {actions.map(({ name, ...action }) => (
        <ActionCard key={name} {...action} testID={`button-add-${name}`} />
      ))}
      <TextButton
        icon={FileSpreadsheet}
        color="textSecondary"
        label={t('logbook.empty.import')}
        onPress={() => navigation.navigate('Import')}
        testID="button-import-logbook"
      />
    </StatusView>
  );
}
