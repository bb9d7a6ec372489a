export const capture = {
  addManually: 'Add manually',
  openSettings: 'Open Settings',
  seePremium: 'See Premium',
  review: 'Review',
  dismiss: 'Dismiss',
  continueInBackground: 'Continue in background',
  processingMessage: 'This usually takes a few seconds.',
  storageError: {
    title: 'Couldn’t save on this phone',
    message: 'Nothing is lost while this screen stays open. Free up some storage and try again.',
  },
  discard: {
    message: 'No entry will be made from it.',
    keep: 'Keep',
  },
  stages: {
    reading: 'Reading the text on this phone',
    redacting: 'Removing patient details',
    storing: 'Saving the recording',
    structuring: 'Creating your draft',
    pending: 'Waiting',
    active: 'In progress',
    done: 'Done',
  },
  queue: {
    draftCount_one: '{{count, number}} draft ready to review',
    draftCount_other: '{{count, number}} drafts ready to review',
    waiting: 'Will process when online',
    offline:
      'Saved on this phone for 24 hours. The draft will appear in your logbook once you’re connected.',
    unavailable:
      'The service isn’t answering. Sutura keeps trying for 24 hours, and the draft will appear in your logbook.',
    overQuota: 'Free monthly limit reached',
    overQuotaMessage:
      'Saved on this phone for 24 hours. Get Premium to process it, or add the entry manually.',
    timeLeft: '{{duration}} left',
  },
  failures: {
    no_procedure_found: 'No procedure found',
    expired: 'Discarded after 24 hours',
    other: 'Couldn’t be processed',
  },
  scan: {
    title: 'Scan report',
    name: 'Scanned at {{time}}',
    datedName: 'Scanned {{date}} at {{time}}',
    processing: 'Processing the report',
    retake: 'Retake',
    discardTitle: 'Discard this scan?',
    failureAdvice: 'Photograph the page that names the procedure. This attempt wasn’t counted.',
    remaining: '{{remaining}} of {{limit}} free scans left this month',
    privacy: 'The photo stays on this phone. Only its text is sent, and it is not stored.',
    firstPageHint: 'Fit the first page in the frame',
    nextPageHint: 'Fit page {{pageNumber}} in the frame',
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    skippedPhotos: 'Left out: photo {{photoNumbers}}. The other pages are kept.',
    takePhoto: 'Take photo',
    pickPhoto: 'Choose from gallery',
    torch: 'Torch',
    severalPages: 'Several pages',
    retakePage: 'Retake page {{pageNumber}}',
    submitPages_one: 'Use {{count, number}} page',
    submitPages_other: 'Use {{count, number}} pages',
    problems: {
      denied: {
        title: 'Camera access is off',
        message: 'Sutura needs the camera to read a report. The photo never leaves this phone.',
      },
      unavailable: {
        title: 'No camera available',
        message: 'Choose a photo of the report from your gallery, or add the entry manually.',
      },
      unreadable: {
        title: 'Couldn’t read this photo',
        message:
          'Fill the frame with the page in good light. Wait for it to focus and hold still. Nothing was sent.',
      },
      unsupported: {
        title: 'Couldn’t open this photo',
        message: 'The file is damaged or isn’t a supported image. Use a JPEG or PNG photo.',
      },
      too_many_pages: {
        title: 'Too many pages',
        message: 'One scan takes up to 5 pages. The first page of a report is usually enough.',
      },
    },
  },
  voice: {
    title: 'Dictate',
    name: 'Dictated at {{time}}',
    datedName: 'Dictated {{date}} at {{time}}',
    processing: 'Processing your dictation',
    retake: 'Record again',
    discardTitle: 'Discard this dictation?',
    failureAdvice: 'Say the name of the procedure clearly. This attempt wasn’t counted.',
    remaining: '{{remaining}} of {{limit}} free dictations left this month',
    ready: 'Ready',
    recording: 'Recording',
    endingSoon: 'Stops automatically at {{limit}}',
    ofLimit: 'of {{limit}}',
    start: 'Start recording',
    stop: 'Stop recording',
    startHint: 'Tap to record',
    stopHint: 'Tap to stop and review',
    exampleTitle: 'Say it your way',
    example:
      '“Today I did a laparoscopic appendectomy for acute appendicitis. It took 45 minutes.”',
    privacy: 'Leave out the patient’s name.',
    interrupted: {
      title: 'Recording was interrupted',
      message: 'What you had said so far was kept.',
    },
    problems: {
      denied: {
        title: 'Microphone access is off',
        message:
          'Sutura needs the microphone to record your dictation. The recording is deleted once its draft is made.',
      },
      unavailable: {
        title: 'Couldn’t record',
        message: 'The microphone isn’t available. End any call or other recording and try again.',
      },
      silent: {
        title: 'We didn’t hear anything',
        message:
          'Hold the phone closer and check that the microphone isn’t covered. Nothing was sent.',
      },
    },
  },
};
