import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import type { SyncState } from '@/lib/db';

export const SYNC_MARKS = {
  pending: { icon: CloudUpload, color: 'textSecondary' },
  conflict: { icon: GitCompareArrows, color: 'warning' },
  rejected: { icon: CircleAlert, color: 'error' },
} as const;

/** The icon of a record that is not synced. The row that holds it speaks the state. */
export function SyncMark({ syncState }: { syncState: SyncState }): ReactNode {
  if (syncState === 'synced') return null;
  return (
    <View testID={`mark-${syncState}`}>
      <Icon {...SYNC_MARKS[syncState]} size={18} />
    </View>
  );
}
