import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableEntryScreen } from '@/components/entry/UnavailableEntryScreen';
import { EntryEditor } from '@/components/entryForm/EntryEditor';
import { ReviewActions } from '@/components/entryForm/review/ReviewActions';
import { SentTextButton } from '@/components/entryForm/review/SentTextButton';
import { Note, ScreenHeader } from '@/components/ui';
import { useEntryEditor } from '@/hooks/entry/useEntryEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/hooks/useLocale';
import { loadReviewForm, type ReviewSetup } from '@/lib/entry';
import type { ScreenProps } from '@/navigation/routes';
import { formatShortNotice } from '@shared/notice';

const TEST_ID = 'screen-review';

function LoadedReview({ setup, header }: { setup: ReviewSetup; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const editor = useEntryEditor(setup);
  const noticeText = `${formatShortNotice(locale)} ${t('entry.review.checkFields')}`;
  return (
    <EntryEditor
      editor={editor}
      header={header}
      notice={<Note text={noticeText} testID="notice-review" />}
      onSaved={() => navigation.goBack()}
      testID={TEST_ID}
    >
      <ReviewActions kind={setup.draft.kind} onDiscard={editor.discardDraft} />
    </EntryEditor>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const { captureId } = route.params;
  const query = useDatabaseQuery(
    ['reviewForm', route.key, captureId],
    (connection) => loadReviewForm(connection, captureId),
    { isSnapshot: true },
  );
  const header = (
    <ScreenHeader
      exit="close"
      title={t('entry.review.title')}
      action={query.data && <SentTextButton captureId={captureId} draft={query.data.draft} />}
    />
  );

  if (!query.data) {
    return (
      <UnavailableEntryScreen query={query} header={header} section="review" testID={TEST_ID} />
    );
  }
  return <LoadedReview key={captureId} setup={query.data} header={header} />;
}
