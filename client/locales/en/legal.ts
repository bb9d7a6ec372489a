export const legal = {
  readFullNotice: 'Read the full notice',
  header: 'Legal',
  version: 'Version {{version}}',
  acceptedOn: 'accepted on {{date}}',
  company: {
    title: 'Who operates Sutura',
    missing: 'This build names no operating company.',
  },
  notice: {
    tab: 'Notice',
    title: 'Sutura is not a medical device',
    sections: {
      purpose: {
        title: 'What it is for',
        body: 'Sutura is a private logbook in which doctors record the procedures that they perform, assist at or observe, and follow their own training goals.',
      },
      noAdvice: {
        title: 'No diagnosis, treatment or advice',
        body: 'Sutura is not a medical device. It gives no diagnosis, treatment or medical advice. Never base a decision about a patient on it.',
      },
      notOfficial: {
        title: 'Not an official record',
        body: 'It is not the patient’s medical record, and it does not replace your official training record. Your programme decides what counts; check every target against it.',
      },
      drafts: {
        title: 'A draft can be wrong',
        body: 'A scan or dictation is turned into a draft automatically, and software can misread or mishear. Check each highlighted field. Nothing enters your logbook until you confirm it with Save.',
      },
      sent: {
        title: 'What leaves your phone',
        body: 'A photo never leaves the phone. Its text is read here, the patient’s identifiers are removed, and only the rest is sent to our server in the EU. The removal is automatic and can miss something, so cover the patient’s details when you can.\n\nA dictation is sent as audio, so leave out the patient’s name.',
      },
      kept: {
        title: 'What is kept',
        body: 'The server handles text and audio in memory and stores neither. The entries that you save are kept, encrypted, on your phone and on the server. Without a connection, a capture waits encrypted on the phone and is discarded after 24 hours.',
      },
      hospital: {
        title: 'Your hospital’s rules apply',
        body: 'Your duty of confidentiality and your hospital’s rules on photographing reports still apply. Where they do not allow a photo, add the entry manually.',
      },
    },
  },
  terms: {
    tab: 'Terms',
    title: 'Terms of use',
    sections: {
      service: {
        title: 'The service',
        body: 'These terms are an agreement between you and the company named below. Sutura is a personal logbook for doctors and is not a medical device. The notice is part of these terms.',
      },
      account: {
        title: 'Your account',
        body: 'An account is for one person. You sign in with a code sent to your email, so keep that mailbox secure and use an address that you will keep when you change jobs.',
      },
      content: {
        title: 'Your entries',
        body: 'Your entries belong to you, and you are responsible for their accuracy. Do not enter anything that identifies a patient, and scan only documents that you are allowed to photograph.',
      },
      plans: {
        title: 'Free and Premium',
        body: 'The free plan has unlimited entries, {{scans}} scans and {{voice}} dictations a month, and {{milestones}} milestones. Premium removes these limits and adds PDF, CSV and filtered exports. Each account can try it once for {{trialDayCount}} days, without payment. A subscription, where offered, is bought and cancelled in the app store. When Premium ends, nothing is hidden or deleted.',
      },
      availability: {
        title: 'Availability',
        body: 'Your logbook works offline. Sync, scans and dictations need our server, which can be unavailable at times. An entry that has not synced exists only on your phone. We cannot promise that an employer or training body will accept an export. Your rights under consumer law are not affected.',
      },
      changes: {
        title: 'Changes and ending',
        body: 'When these documents change, the app asks you to accept them again. You can end the agreement at any time by deleting your account in Profile.',
      },
    },
  },
  privacy: {
    tab: 'Privacy',
    title: 'Privacy notice',
    sections: {
      stored: {
        title: 'What we store, and why',
        body: 'The company named below is the controller of your data. To provide the service that you agreed to, we store your email address, profile, acceptance of the terms, entries, milestones, badges and progress, your plan, your monthly number of scans and dictations, and random identifiers of your sessions and devices.',
      },
      captures: {
        title: 'Scans and dictations',
        body: 'The app deletes its copy of a photo once the text is read; an original in your gallery stays there. The text, with the patient’s identifiers removed, or the recording is processed in memory on our own servers and is not stored, logged or used for training. For about a day we keep a fingerprint of it, from which it cannot be restored, so that a retry counts once.',
      },
      security: {
        title: 'Where, and how it is protected',
        body: 'Our servers are in the EU. Your logbook is encrypted on the phone with a key from its secure storage, and on the server with a separate key for your account. The server holds that key, so that a new phone can get your logbook back. Files that you export are not encrypted.\n\nTo prevent abuse, which is our legitimate interest, we count requests by fingerprints of the IP and email address for up to about a day.',
      },
      recipients: {
        title: 'Who else receives data',
        body: 'We do not sell your data, and we run no advertising or analytics. Our hosting and email providers process it on our behalf.\n\nText is read on your phone by Google’s ML Kit. It does not send images or text, but it can send Google technical metrics, such as the phone model, app version, performance and an installation identifier, also outside the EU. The Android app is configured not to upload them; on iOS they cannot be turned off.',
      },
      retention: {
        title: 'How long',
        body: 'We keep your data until you delete it. A deleted entry leaves only its identifier, source and timestamps. A deleted account leaves only a random identifier, so that your other phones learn to erase themselves. Encrypted backups hold deleted data until they expire, and a deleted account is erased again if one is restored.',
      },
      rights: {
        title: 'Your rights',
        body: 'In Profile you can correct your details, export all your data and delete your account, free of charge. To restrict or object to processing, write to the address below. You can also complain to the data protection authority of your country.',
      },
    },
  },
};
