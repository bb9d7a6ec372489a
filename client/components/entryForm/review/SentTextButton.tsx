import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Text } from 'react-native';
import { AppText, Card, Note, Sheet, TextButton } from '@/components/ui';
import { createTint } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { useSession } from '@/hooks/useSession';
import { splitSentText } from '@/lib/capture';
import type { EntryDraft } from '@/lib/entry';

function MarkedText({ sentText, draft }: { sentText: string; draft: EntryDraft }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { procedure = '', diagnosis, operatorName } = draft.fields;
  const segments = splitSentText(sentText, [procedure, diagnosis ?? '', operatorName ?? '']);
  return (
    <>
      {segments.some(({ kind }) => kind === 'value') && (
        <Note icon={Sparkle} iconColor="warning" text={t('entry.review.sentText.valueNote')} />
      )}
      <Card>
        <AppText variant="small" selectable testID="text-sent">
          {segments.map(({ text, kind }, index) =>
            kind === 'plain' ? (
              text
            ) : (
              <Text key={index} style={styles[kind]} testID={`text-sent-${kind}`}>
                {text}
              </Text>
            ),
          )}
        </AppText>
      </Card>
    </>
  );
}

interface SentTextButtonProps {
  captureId: string;
  draft: EntryDraft;
}

/** Opens the redacted text of a scan. Renders nothing once that text has left memory. */
export function SentTextButton({ captureId, draft }: SentTextButtonProps): ReactNode {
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
          <MarkedText sentText={sentText} draft={draft} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { color: colors.success, backgroundColor: createTint(colors.success) },
  value: { color: colors.warning, backgroundColor: createTint(colors.warning), fontWeight: '600' },
}));
