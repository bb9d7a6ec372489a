import { LEXICONS, type Lexicon } from '../lexicon/lexicon';
import type { Token } from '../token';
import type { ExtractionInput, NormalizedText } from '../types';
import { cleanSpeech } from './cleanSpeech';
import { detectLanguage } from './detectLanguage';
import { joinWrappedCells } from './layout/joinWrappedCells';
import { joinWrappedLines } from './layout/joinWrappedLines';
import { moveCaptions } from './layout/moveCaptions';
import { restoreColumnGaps } from './layout/restoreColumnGaps';
import { restoreDictatedColons } from './layout/restoreDictatedColons';
import { separateFields } from './layout/separateFields';
import { restoreLetterCase } from './letterCase/restoreLetterCase';
import { isUpperCaseText } from './letterCase/upperCaseText';
import { tagNumbers } from './tagNumbers';
import { tagAcronyms, tagPhrases, tagUnknownLabels } from './tagTerms';
import { repairText } from './text/repairText';
import { tokenizeText } from './tokenize';
import { joinSplitWords } from './words/joinSplitWords';
import { repairMisreadWords, splitMergedWords } from './words/repairWords';
import { restoreCroppedLabels } from './words/restoreCroppedLabels';

type Step = (tokens: Token[], lexicon: Lexicon) => Token[];
const TAGGING_STEPS: Step[] = [tagPhrases, tagNumbers];

const SPEECH_STEPS: Step[] = [
  ...TAGGING_STEPS,
  (tokens, lexicon) => tagAcronyms(tokens, lexicon, { isSpeech: true }),
  cleanSpeech,
];

/** Words are repaired before tagging, and the layout after it. */
const SCAN_STEPS: Step[] = [
  restoreCroppedLabels,
  joinSplitWords,
  repairMisreadWords,
  splitMergedWords,
  ...TAGGING_STEPS,
  tagAcronyms,
  tagUnknownLabels,
  restoreDictatedColons,
  moveCaptions,
  restoreColumnGaps,
  separateFields,
  joinWrappedCells,
  joinWrappedLines,
];

/** Turns the input into tokens that carry their vocabulary types and numeric values. */
export function normalizeInput(input: ExtractionInput): NormalizedText {
  const { kind, locale, referenceDate } = input;
  const isSpeech = kind === 'voice';
  // The line breaks of a transcript are segment boundaries, not layout.
  const repaired = repairText(isSpeech ? input.text.replace(/\s+/g, ' ') : input.text, !isSpeech);
  const language = detectLanguage(repaired, locale);
  const lexicon = LEXICONS[language];
  const text =
    !isSpeech && isUpperCaseText(repaired) ? restoreLetterCase(repaired, lexicon) : repaired;

  const words = tokenizeText(text, {
    abbreviations: lexicon.abbreviations,
    // Slovak and Czech notes abbreviate freely, in lower case too.
    hasSentenceCase: !isSpeech && (language !== 'en' || /\p{Lu}\p{Ll}/u.test(text)),
  });
  const steps = isSpeech ? SPEECH_STEPS : SCAN_STEPS;
  const tokens = steps.reduce((result, applyStep) => applyStep(result, lexicon), words);
  return { tokens, kind, language, referenceDate };
}
