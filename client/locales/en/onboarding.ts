export const onboarding = {
  tagline: 'Every procedure counts.',
  benefits: {
    capture: 'Scan a report or dictate it',
    milestones: 'Watch your milestones fill up',
    privacy: 'Encrypted, and kept in the EU',
  },
  email: {
    label: 'Email',
    placeholder: 'you@example.com',
    action: 'Email me a code',
    note: 'No password. New here? The same code signs you up.',
  },
  signedOut: {
    session_expired: {
      title: 'Please sign in again',
      message: 'Your entries are still on this phone.',
    },
    account_deleted: {
      title: 'Your account is deleted',
      message: 'Its data is gone from this phone too.',
    },
  },
  code: {
    header: 'Sign in',
    title: 'Check your email',
    message: 'We sent a six-digit code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Code',
    action: 'Sign in',
    invalid: 'That code is wrong or has expired.',
    exhausted: 'Too many wrong attempts. Ask for a new code.',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Change address',
    spamNote: 'Nothing yet? Look in your spam folder.',
  },
  otherAccount: {
    title: 'Erase another account’s data?',
    message: 'This phone holds data of {{email}} that exists nowhere else:\n{{items}}',
    action: 'Erase and sign in',
  },
  setup: {
    step: 'Step {{stepNumber}} of {{stepCount}}',
    finish: 'Open my logbook',
    terms: {
      title: 'Before you start',
      message: 'Three short documents say what Sutura is and how it treats your data.',
    },
    updatedTerms: {
      title: 'The terms have changed',
      message: 'Please read and accept them again. Your logbook is unchanged.',
    },
    acceptance:
      'I accept the terms, have read the privacy notice, and understand that Sutura is not a medical device.',
    specialty: {
      title: 'Your specialty',
      message: 'It decides which procedures are suggested first.',
    },
    stage: {
      title: 'About you',
      message: 'You can change all of this later in Profile.',
    },
  },
  storageError: {
    title: 'Couldn’t open your logbook',
    message:
      'Nothing has been erased. Make sure that the phone is unlocked and has free space, then try again.',
    newerVersion: 'It was saved by a newer version of Sutura. Update the app to open it.',
    reset: 'Start again from the backup',
    resetTitle: 'Erase this phone’s copy?',
    resetMessage:
      'Everything that was synced comes back when you sign in. Changes that were not synced will be lost.',
  },
};
