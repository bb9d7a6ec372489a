export const paywall = {
  reasons: {
    scans: {
      title: 'You’ve used this month’s {{scans}} free scans',
      message: 'They reset on {{date}}. Adding entries manually is always free.',
    },
    voice: {
      title: 'You’ve used this month’s {{voice}} free dictations',
      message: 'They reset on {{date}}. Adding entries manually is always free.',
    },
    milestones: {
      title: 'The free plan has {{milestones}} milestones',
      message: 'Track your whole curriculum with Premium, or delete a milestone to make room.',
    },
    export: {
      title: 'This export is part of Premium',
      message: 'Get a PDF that your supervisor can sign. A copy of all your data is always free.',
    },
    upgrade: {
      title: 'A logbook without limits',
      message:
        'Scan and dictate every case, track your whole curriculum and print your logbook for signing.',
    },
  },
  free: 'Free',
  features: {
    entries: 'Entries and backup',
    scans: 'Scans',
    voice: 'Dictations',
    monthlyScans: 'Scans a month',
    monthlyVoice: 'Dictations a month',
    milestones: 'Milestones',
    export: 'PDF and CSV export',
  },
  values: {
    included: 'included',
    excluded: 'not included',
    unlimited: 'unlimited',
  },
  trial: {
    title: '{{dayCount}}-day trial',
    description: 'No payment, nothing to cancel.',
    action: 'Start free trial',
  },
  plans: {
    month: {
      title: 'Monthly',
      price: '{{price}} / month',
    },
    year: {
      title: 'Yearly',
      price: '{{price}} / year',
      description: 'That’s {{price}} a month',
    },
  },
  subscribe: 'Subscribe for {{price}}',
  cancelAnyTime:
    'A subscription renews automatically. Cancel at any time in the store; your entries and milestones stay.',
  notOnSale:
    'Subscriptions are not on sale yet. When Premium ends, your entries and milestones stay.',
  restore: 'Restore purchases',
  manage: 'Manage or cancel in the store',
  terms: 'Terms',
  privacy: 'Privacy',
  activated: 'Premium is on',
  failures: {
    refused: 'The purchase didn’t go through. You haven’t been charged.',
    noSubscription: 'No active subscription was found for this account.',
    trialUsed: 'This account has already had its trial.',
  },
};
