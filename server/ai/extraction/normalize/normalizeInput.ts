import { LEXICONS } from '../lexicon/lexicon';
import type { ExtractionInput, NormalizedText } from '../types';
import { cleanSpeech } from './cleanSpeech';
import { joinWrappedCells } from './columns/joinWrappedCells';
import { restoreColumnGaps } from './columns/restoreColumnGaps';
import { separateFields } from './columns/separateFields';
import { detectLanguage } from './detectLanguage';
import { joinSplitWords } from './joinSplitWords';
import { joinWrappedLines } from './joinWrappedLines';
import { moveCaptions } from './moveCaptions';
import { repairText } from './repairText';
import { repairMisreadWords, splitMergedWords } from './repairWords';
import { restoreCroppedLabels } from './restoreCroppedLabels';
import { restoreDictatedColons } from './restoreDictatedColons';
import { tagNumbers } from './tagNumbers';
import { tagAcronyms, tagPhrases, tagUnknownLabels } from './tagTerms';
import { tokenizeText } from './tokenize';

const WORD_REPAIRS = [restoreCroppedLabels, joinSplitWords, repairMisreadWords, splitMergedWords];

/** These need the vocabulary types. */
const LAYOUT_REPAIRS = [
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
  const text = repairText(isSpeech ? input.text.replace(/\s+/g, ' ') : input.text, !isSpeech);
  const language = detectLanguage(text, locale);
  const lexicon = LEXICONS[language];

  let tokens = tokenizeText(text, {
    abbreviations: lexicon.abbreviations,
    // Slovak and Czech notes abbreviate freely, in lower case too.
    hasSentenceCase: !isSpeech && (language !== 'en' || /\p{Lu}\p{Ll}/u.test(text)),
  });
  if (!isSpeech) tokens = WORD_REPAIRS.reduce((words, repair) => repair(words, lexicon), tokens);
  tokens = tagNumbers(tagPhrases(tokens, lexicon), lexicon);
  tokens = tagAcronyms(tokens, lexicon, isSpeech);
  tokens = isSpeech ? cleanSpeech(tokens) : tagUnknownLabels(tokens, lexicon);
  if (!isSpeech) tokens = LAYOUT_REPAIRS.reduce((words, repair) => repair(words, lexicon), tokens);
  return { tokens, kind, language, referenceDate };
}
