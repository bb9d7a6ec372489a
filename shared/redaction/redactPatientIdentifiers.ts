import { markAddresses } from './detectors/addresses';
import { markBirthDates } from './detectors/birthDates';
import { markCodes } from './detectors/codes';
import { markEmails } from './detectors/emails';
import { markNames } from './detectors/names';
import { markNumbers } from './detectors/numbers';
import { markPatientBlock } from './detectors/patientBlock';
import { markWrappedParts } from './detectors/wrappedParts';
import { restoreLetterCase } from './names/letterCase';
import { assignFields } from './parsing/fields';
import { assignLabels } from './parsing/labels';
import { tokenizeText, type Token } from './parsing/tokens';
import { PLACEHOLDERS } from './placeholders';

export interface RedactionResult {
  text: string;
  redactionCount: number;
}

/** Later steps use each `Token.identifier` that earlier ones have set as evidence. */
const DETECTION_STEPS = [
  markEmails,
  markBirthDates,
  markNumbers,
  restoreLetterCase,
  markAddresses,
  markCodes,
  restoreLetterCase,
  markNames,
  markPatientBlock,
  markWrappedParts,
];

/** Bounds the running time. Reports need one pass, and one more that finds nothing. */
const MAX_PASS_COUNT = 8;

function continuesIdentifier({ identifier, previous, isCellStart }: Token): boolean {
  return identifier !== undefined && identifier === previous?.identifier && !isCellStart;
}

/** The `+` of `+421` and the `(` of `(312) 555-0147` are part of the number. */
function removePhonePrefix({ gap, next }: Token): string {
  return gap.replace(next?.gap.startsWith(')') && next.identifier ? /\(?\+?$/ : /\+$/, '');
}

function formatToken(token: Token): string {
  if (!token.identifier) return token.gap + token.text;
  if (continuesIdentifier(token)) return '';
  const gap = token.identifier === 'phone' ? removePhonePrefix(token) : token.gap;
  return gap + PLACEHOLDERS[token.identifier];
}

function runRedactionPass(text: string): RedactionResult {
  const tokens = tokenizeText(text);
  assignLabels(tokens);
  assignFields(tokens);
  for (const runStep of DETECTION_STEPS) runStep(tokens);
  return {
    text: tokens.map(formatToken).join(''),
    redactionCount: tokens.filter((token) => token.identifier && !continuesIdentifier(token))
      .length,
  };
}

/**
 * Replaces what identifies a patient or a relative in a report or a transcript with placeholders.
 * Labels, lines and column gaps are kept. A replacement changes the context of the words around
 * it, so passes repeat until one finds nothing, which makes the function idempotent.
 */
export function redactPatientIdentifiers(text: string): RedactionResult {
  const result = { text: text.normalize('NFC'), redactionCount: 0 };
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const pass = runRedactionPass(result.text);
    if (pass.redactionCount === 0) break;
    result.text = pass.text;
    result.redactionCount += pass.redactionCount;
  }
  return result;
}
