export const sync = {
  title: 'Sync',
  marks: {
    pending: 'Waiting to sync',
    conflict: 'Changed on two devices',
    rejected: 'Couldn’t sync',
  },
  offlineNote: 'Offline. Changes are saved here and sync later.',
  firstSync: {
    title: 'Loading your logbook',
    message: 'Your entries are on their way to this phone.',
    paused:
      'The server can’t be reached. Loading continues when you’re back online, and you can add entries meanwhile.',
  },
  attention: {
    title_one: '{{count, number}} change needs your attention',
    title_other: '{{count, number}} changes need your attention',
    message: 'Nothing has been lost.',
    action: 'Resolve',
  },
  states: {
    synced: {
      title: 'Everything is backed up',
      message: 'Sign in on any phone to get your whole logbook back.',
    },
    syncing: {
      title: 'Syncing…',
      message: 'You can keep working.',
    },
    attention: {
      title: 'Needs your attention',
      message: 'Nothing has been lost. Open each item below to settle it.',
    },
    offline: {
      title: 'Offline',
      message: 'Your changes are saved on this phone and sync when you’re back online.',
    },
    error: {
      title: 'Sync didn’t finish',
      message: 'Your changes are saved on this phone. Sutura keeps trying.',
    },
  },
  lastSync: 'Last sync',
  justNow: 'Just now',
  never: 'Not yet',
  pendingCount_one: '{{count, number}} change waiting',
  pendingCount_other: '{{count, number}} changes waiting',
  syncNow: 'Sync now',
  conflict: {
    title: 'Choose a version',
    entry:
      'This entry was changed on two devices. Until you choose, only the current version counts.',
    milestone:
      'This milestone was changed on two devices. Until you choose, only the current version counts.',
    current: 'Current version',
    other: 'Other version',
    differs: 'Differs',
    deleted: 'Deleted',
    sharedFields: 'The same in both',
    keepCurrent: 'Keep this',
    useOther: 'Use the other',
    keepBoth: 'Keep both',
    resolved: 'Conflict resolved',
    resolvedMessage: 'There is nothing left to choose here.',
    yes: 'Yes',
    no: 'No',
    fields: {
      milestoneIds: 'Tagged milestones',
      excludedMilestoneIds: 'Not counted toward',
    },
  },
};
