import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StoreLink } from '@/components/paywall/StoreLink';
import {
  ActionCard,
  AppText,
  Banner,
  Button,
  ListGroup,
  ListRow,
  Note,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  TextField,
} from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { describeRequestError } from '@/lib/i18n/describeRequestError';
import type { ScreenProps } from '@/navigation/routes';
import { normalizeText } from '@shared/text';

interface DeletionFailure {
  outcome: 'failed' | 'unknown';
  message: string;
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { email } = useSession().user;
  const [typedText, setTypedText] = useState('');
  const [failure, setFailure] = useState<DeletionFailure | null>(null);
  const word = t('profile.deletion.confirmationWord');

  async function deleteAccount(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    try {
      const outcome = await sessionManager.deleteAccount();
      if (outcome === 'unknown')
        setFailure({ outcome, message: t('profile.deletion.unknownMessage') });
    } catch (error) {
      setFailure({ outcome: 'failed', message: describeRequestError(t, error) });
    }
  }

  const footer = (
    <>
      {failure && (
        <Banner
          icon={CircleAlert}
          color={failure.outcome === 'failed' ? 'error' : 'warning'}
          title={t(`profile.deletion.${failure.outcome}`)}
          message={failure.message}
          testID={`banner-deletion-${failure.outcome}`}
        />
      )}
      <Button
        variant="destructive"
        label={t('profile.deletion.action')}
        isDisabled={normalizeText(typedText) !== normalizeText(word)}
        onPress={deleteAccount}
        testID="button-confirm-deletion"
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('profile.deletion.title')} />}
      footer={footer}
      testID="screen-delete-account"
    >
      <Stack gap="xs">
        <AppText role="heading" variant="title">
          {t('profile.deletion.heading')}
        </AppText>
        <AppText color="textSecondary">{email}</AppText>
      </Stack>
      <ListGroup>
        <ListRow
          icon={Cloud}
          iconColor="error"
          label={t('profile.deletion.server.title')}
          description={t('profile.deletion.server.description')}
        />
        <ListRow
          icon={Smartphone}
          iconColor="error"
          label={t('profile.deletion.devices.title')}
          description={t('profile.deletion.devices.description')}
        />
      </ListGroup>
      <ActionCard
        icon={Share}
        title={t('profile.deletion.export.title')}
        description={t('profile.deletion.export.description')}
        onPress={() => navigation.navigate('Export')}
        testID="button-export-first"
      />
      <Stack>
        <Note text={t('profile.deletion.subscription')} />
        <Row>
          <StoreLink />
        </Row>
      </Stack>
      <TextField
        label={t('profile.deletion.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="input-deletion-confirmation"
      />
    </Screen>
  );
}
