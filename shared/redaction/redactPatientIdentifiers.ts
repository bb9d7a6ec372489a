import { normalizeTypography } from '@shared/text';
import { markAddresses } from './detectors/addresses';
import { markBirthDates } from './detectors/birthDates';
import { markCodes } from './detectors/codes';
import { markEmails } from './detectors/emails';
import { markFurtherMentions, markNames, markUnexplainedWords } from './detectors/names';
import { markNumbers } from './detectors/numbers';
import { markPatientBlock } from './detectors/patientBlock';
import { markRecentBirthDates } from './detectors/recentBirthDates';
import { markWrappedParts } from './detectors/wrappedParts';
import { protectDatesAndTimes } from './parsing/dates';
import { assignFields } from './parsing/fields';
import { assignLabels } from './parsing/labels';
import { restoreLetterCase } from './parsing/letterCase';
import { tokenizeText, type Lexeme } from './parsing/tokenizer';
import type { Token } from './parsing/tokens';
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
  markRecentBirthDates,
  markPatientBlock,
  markFurtherMentions,
  markUnexplainedWords,
  markWrappedParts,
];

/** Bounds the running time. Reports need one pass, and one more that finds nothing. */
const MAX_PASS_COUNT = 8;

function continuesIdentifier({ identifier, previous, isCellStart }: Token): boolean {
  return identifier !== undefined && identifier === previous?.identifier && !isCellStart;
}

/** The `+` of `+421` and the `(` of `(312) 555-0147` are part of the number. */
function removePhonePrefix({ rawGap, next }: Token): string {
  return rawGap.replace(next?.gap.startsWith(')') && next.identifier ? /\(?\+?$/ : /\+$/, '');
}

/** Returns the text before each placeholder that replaces `token`. Each line gets its own. */
function listPlaceholderGaps(token: Token): string[] {
  if (!token.identifier) return [];
  const lineBreaks = token.text.match(/- *\n */g) ?? [];
  if (continuesIdentifier(token)) return lineBreaks;
  return [token.identifier === 'phone' ? removePhonePrefix(token) : token.rawGap, ...lineBreaks];
}

function formatToken(token: Token): string {
  const { rawGap, identifier, text } = token;
  if (!identifier) return rawGap + text;
  return [...listPlaceholderGaps(token), ''].join(PLACEHOLDERS[identifier]);
}

function runRedactionPass(text: string, lexemeByText: Map<string, Lexeme>): RedactionResult {
  const tokens = tokenizeText(text, lexemeByText);
  protectDatesAndTimes(tokens);
  assignLabels(tokens);
  assignFields(tokens);
  for (const runStep of DETECTION_STEPS) runStep(tokens);
  return {
    text: tokens.map(formatToken).join(''),
    redactionCount: tokens.flatMap(listPlaceholderGaps).length,
  };
}

/**
 * Replaces what identifies a patient or a relative in a report or a transcript with placeholders.
 * Labels, lines and column gaps are kept, in the form that `normalizeTypography` gives them. A
 * replacement changes the context of the words around it, so passes repeat until one finds
 * nothing, which makes the function idempotent.
 */
export function redactPatientIdentifiers(text: string): RedactionResult {
  const result = { text: normalizeTypography(text), redactionCount: 0 };
  const lexemeByText = new Map<string, Lexeme>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const pass = runRedactionPass(result.text, lexemeByText);
    if (pass.redactionCount === 0) break;
    result.text = pass.text;
    result.redactionCount += pass.redactionCount;
  }
  return result;
}
