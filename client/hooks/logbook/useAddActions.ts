import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useStartCapture } from '@/hooks/capture/useStartCapture';

export interface AddAction {
  name: 'scan' | 'voice' | 'manual';
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => unknown;
}

/** Returns the three ways to add an entry, the fastest first. */
export function useAddActions(): AddAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startCapture = useStartCapture();
  const actions = [
    { name: 'scan', icon: Camera, onPress: () => startCapture('scan') },
    { name: 'voice', icon: Mic, onPress: () => startCapture('voice') },
    { name: 'manual', icon: PencilLine, onPress: () => navigation.navigate('EntryForm') },
  ] as const;
  return actions.map((action) => ({
    ...action,
    title: t(`logbook.add.${action.name}.title`),
    description: t(`logbook.add.${action.name}.description`),
  }));
}
