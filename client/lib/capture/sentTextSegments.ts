import { PLACEHOLDERS } from '@shared/redaction';

export interface SentTextSegment {
  text: string;
  /** `placeholder` replaced a patient's identifier, and `value` is a field of the draft. */
  kind: 'plain' | 'placeholder' | 'value';
}

const PLACEHOLDER_TEXTS: string[] = Object.values(PLACEHOLDERS);

const GAP_BEFORE_LABEL = /(\S) {4}(?=(?:\S+ ){0,3}\S+:\s)/g;

/** In the report, a value can wrap, lack a space or have a period misread as a comma. */
function createPattern(phrase: string): string {
  return phrase
    .replace(/[$()*+?[\\\]^{|}]/g, '\\$&')
    .replace(/[.,]/g, '[.,]')
    .replace(/\s+/g, '\\s*');
}

/**
 * Splits `sentText` at its placeholders and wherever it has one of `values`, in any letter case.
 * A labelled column starts a new line, because two columns do not fit on a phone.
 */
export function splitSentText(sentText: string, values: readonly string[]): SentTextSegment[] {
  const patterns = [...PLACEHOLDER_TEXTS, ...values.filter(Boolean)]
    .sort((first, second) => second.length - first.length)
    .map(createPattern);
  return sentText
    .replace(GAP_BEFORE_LABEL, '$1\n')
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((text, index): SentTextSegment => {
      if (index % 2 === 0) return { text, kind: 'plain' };
      return { text, kind: PLACEHOLDER_TEXTS.includes(text) ? 'placeholder' : 'value' };
    })
    .filter(({ text }) => text !== '');
}
