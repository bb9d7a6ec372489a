/** A pattern applies to the `key` of a token, or to its `text` where accents matter. */
type EndingTable = Record<string, [property: 'key' | 'text', pattern: RegExp]>;

const SLAVIC_ENDINGS = {
  pastTense: ['key', /la?$/],
  firstPersonVerb: ['key', /(?:di|[vz]a|bi|la)m$|uj(?:i|em)$/],
  finiteVerb: ['text', /\p{L}{2}(?:[ai]l[io]?|ila)$/u],
  nominativeAdjective: ['text', /[áý]$/],
  softNoun: ['key', /[ei]$/],
  genitiveNoun: ['text', /(?:ov|ů|ho \S+)$/],
  genitiveNumeral: ['key', /(?:ch|ou|i|ho|ej|ne|yr)$/],
  genitiveOrdinal: ['key', /ho$/],
  feminineAccusative: ['key', /[^o]u\b/],
  feminineInstrumental: ['key', /ou$/],
  instrumental: ['key', /(?:[oe]m|ym|ou)$/],
  adjectivalSurname: ['text', /(?:[áý]|ov[aeiou]+j?)$/],
  nominativeSurname: ['text', /(?:sk[ýá]|ová)$/],
  feminineSurname: ['key', /ova$/],
  dativeSurname: ['text', /(?:ovi|ovej|ové|ému)$/],
  instrumentalSurname: ['text', /(?:om|em|ým|ovou)$/],
  obliqueFeminineTitle: ['key', /(?:k[eouy]|kou|ce|yn\w+)$/],
} satisfies EndingTable;

const ENGLISH_ENDINGS = {
  participle: ['key', /ing$/],
  attributiveNoun: ['key', /(?:ing|al)$/],
  procedureNoun: ['key', /(?:my|py|ty|ion)$/],
} satisfies EndingTable;

/** The endings that show the grammatical form of any word, whether or not the vocabulary has it. */
export const ENDINGS = {
  ...SLAVIC_ENDINGS,
  ...ENGLISH_ENDINGS,
  thirdPersonVerb: ['key', /(?:ed|[aei]la?|uje)$/],
  pluralUnit: ['key', /(?:s|mi|ny)$/],
} satisfies EndingTable;

/** Captures the numeral in the key of "osmdesátiminutový". */
export const MINUTE_ADJECTIVE = /^(.+?)i?minutov/;

/** One word, although its prefix is also a label word: "postsurgical". */
export const PREFIXED_WORD = /^p(?:re|ost)(?!.*diagnosis)/;
