import type { ReactNode } from 'react';
import { CaptureQueueBanners } from '@/components/capture/CaptureQueueBanners';
import { UnfinishedEntryBanners } from '@/components/entryForm/UnfinishedEntryBanners';
import { SyncBanners } from '@/components/sync/SyncBanners';

/** Everything that is in progress or waits for the user, above the entries. */
export function LogbookBanners(): ReactNode {
  return (
    <>
      <SyncBanners />
      <CaptureQueueBanners />
      <UnfinishedEntryBanners />
    </>
  );
}
