import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText, Card, Note, Sheet, TextButton } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

/** Opens the redacted text of a scan. Renders nothing once that text has left memory. */
export function SentTextButton({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const sentText = useSession().captureQueue.getSentText(captureId);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('entry.review.sentText.title');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (sentText === null) return null;
  return (
    <>
      <TextButton
        label={t('entry.review.sentText.show')}
        aria-label={title}
        onPress={openSheet}
        testID="button-sent-text"
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)} testID="sheet-sent-text">
          <Note icon={ShieldCheck} iconColor="success" text={t('entry.review.sentText.note')} />
          <Card>
            <AppText variant="small" selectable testID="text-sent">
              {sentText}
            </AppText>
          </Card>
        </Sheet>
      )}
    </>
  );
}
