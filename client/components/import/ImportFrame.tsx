import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader } from '@/components/ui';

interface FrameProps {
  isScrollable?: boolean;
  children: ReactNode;
}

export function ImportFrame(props: FrameProps & { footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('dataImport.title')} />;
  return <Screen header={header} testID="screen-import" {...props} />;
}

interface EditorFrameProps extends FrameProps {
  title: string;
  onClose: () => void;
}

/** The frame of a step that returns to the preview, also on Android's back button. */
export function EditorFrame({ title, onClose, ...frameProps }: EditorFrameProps): ReactNode {
  const { t } = useTranslation();
  usePreventRemove(true, onClose);
  return (
    <Screen
      header={<ScreenHeader title={title} onExit={onClose} />}
      footer={
        <Button
          label={t('dataImport.showPreview')}
          onPress={onClose}
          testID="button-show-preview"
        />
      }
      testID="screen-import"
      {...frameProps}
    />
  );
}
