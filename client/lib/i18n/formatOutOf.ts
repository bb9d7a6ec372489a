/**
 * "Z" takes a vowel before a numeral that is hard to pronounce after it. The patterns match the
 * leading digit group of such numbers, which is spoken first.
 */
const VOCALIZED_FORMS: Record<string, { preposition: string; pattern: RegExp } | undefined> = {
  sk: { preposition: 'zo', pattern: /^(1?[467]|[467]\d|[1467]\d\d)(?!\d)/ },
  cs: { preposition: 'ze', pattern: /^(2|1?[3467]|[3467]\d|[123467]\d\d)(?!\d)/ },
};

/** Prefixes `total`, with grouped thousands, with the Slovak or Czech "of": "z 25", "zo 40". */
export function formatOutOf(total: string | number, language = ''): string {
  const form = VOCALIZED_FORMS[language];
  return `${form?.pattern.test(String(total)) ? form.preposition : 'z'} ${total}`;
}
