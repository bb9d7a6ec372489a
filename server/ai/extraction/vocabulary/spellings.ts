/** Words that the tables cannot list, because case, an accent or a period tells them from another. */
export const SPELLINGS = {
  /** Not the Slovak and Czech conjunction. */
  artery: /^a\.$/,
  /** Not the verb "do" or the "St" of a surname. */
  degree: /^(?:DO|ST)$/,
  /** Not the Czech Thursday, "čt". */
  imaging: /^CT$/,
  numberSign: /^[cč]\.$/,
  /** Not a form of "žádný" (none). */
  posterior: /^zadn(?![ey]$)/i,
  /** Not the Roman "I." or the Czech "i". */
  subjectPronoun: /^I$/,
};

/** Alternatives for the patterns that repair the text, which run before its language is known. */
export const RAW_WORDS = {
  title: 'Dr|Mr|Mrs|Ms|Miss|Prof',
  doctorTitle: 'Dr',
  medicalTitle: 'MUDr|MUDR',
  /** Forms a degree with `doctorTitle`. */
  degreeSuffix: 'Sc',
  surnamePrefix: 'Mc|Mac|Fitz|Van|Del',
  side: 'dx|sin|DX|SIN',
  hourUnit: 'hod|h\\b|hour|hr|HOD|H\\b|HOUR|HR',
  minuteUnit: 'min|rnin|MIN',
  ordinalSuffix: 'st|nd|rd|th|ST|ND|RD|TH',
  weekday: '\\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)|day',
  transcribedHeading: 'DIAGNOS[EI]S|PROCEDURES?|OPERATIONS?|PERFORMED|ANESTHESIA',
};

/** The initials of the sections of a SOAP note, and the label that replaces those of its assessment. */
export const SOAP_NOTE = {
  initials: 'SOAPZ',
  assessmentInitials: 'AZ',
  assessmentLabel: 'Assessment',
};

/** Letters and word endings that are typical of each language. */
export const LANGUAGE_PATTERNS = {
  sk: /[áíýéčšž]\p{L}*|[ľĺŕôä]|[óá][mc]i|i(?:u|ou)\b/giu,
  cs: /[áíýéčšž]\p{L}*|[řěů]|(?:tom|skop)i[ei]\b/giu,
  en: /(?:tomy|scopy|plasty|tion|ing|ed)\b/gi,
};
