import type { Role } from '@shared/entry';
import { isGivenName } from '@shared/redaction';
import { foldOcrConfusions, splitWords } from '@shared/text';
import type { StructuredDraft } from './draftSchema';

const TITLES = new Set(
  splitWords(`MUDr MUC MDDr Dr doc prof prim Mgr Bc Ing doktor doktorka docent docentka profesor
    profesorka primár primárka PhD CSc DrSc MPH MHA MBA med univ et Mr Mrs Ms Miss doctor professor
    MD MBBS MBChB FRCS FRCSEd FRCA FRCOG FRCP MRCS MRCP MRCOG FACS FEBS FEBO FEBU as odb asist sek
    por npor kpt mjr pplk plk`),
);
const ANNOTATION = /\([^()]*\)|\b(Ph|M)\. ?D\b\.?(?=$|,)|\b(ST|CT|FY|PGY)-?\d\b/gi;

/** Only these substitutions count as OCR damage: Thomson and Thompson are different people. */
const SIMILAR_LETTER_PAIRS = [
  'ce',
  'co',
  'bh',
  'hn',
  'nu',
  'uv',
  'vy',
  'ft',
  'it',
  'ir',
  'ij',
  'gq',
];
const MIN_DAMAGED_WORD_LENGTH = 5;

function parseName(name: string): string[] {
  return splitWords(name.replace(ANNOTATION, ' ').replace(/['’]/g, ''))
    .filter((word) => !TITLES.has(word))
    .map(foldOcrConfusions);
}

function isSameWord(left: string, right: string): boolean {
  if (left === right) return left.length > 1;
  if (left.length !== right.length || left.length < MIN_DAMAGED_WORD_LENGTH) return false;
  const differences = Array.from(left).flatMap((letter, index) =>
    letter === right[index] ? [] : [[letter, right[index]].sort().join('')],
  );
  return (
    differences.length === 1 && differences.every((pair) => SIMILAR_LETTER_PAIRS.includes(pair))
  );
}

function isInitialOf(initial: string, word: string): boolean {
  return initial.length === 1 && word.startsWith(initial);
}

function removeSharedWords(words: string[], otherWords: string[]): string[] {
  return words.filter((word) => !otherWords.some((otherWord) => isSameWord(word, otherWord)));
}

/** Two names agree when they share a surname and the shorter has no word that the longer lacks. */
function isSamePerson(userName: string[], teamName: string[]): boolean {
  const surnames = userName.filter(
    (key, index) => index === userName.length - 1 || !isGivenName({ key }),
  );
  const [shorter, longer] =
    userName.length <= teamName.length ? [userName, teamName] : [teamName, userName];
  const availableWords = removeSharedWords(longer, shorter);
  return (
    removeSharedWords(surnames, teamName).length < surnames.length &&
    removeSharedWords(shorter, longer).every((word) =>
      availableWords.some((other) => isInitialOf(word, other) || isInitialOf(other, word)),
    )
  );
}

/**
 * Returns the user's role in `draft`: the one that it states, or else the position of `displayName`
 * in its team. Returns null when the name is absent, or fits members with different roles.
 */
export function resolveRole(
  draft: Pick<StructuredDraft, 'role' | 'operator' | 'assistants'>,
  displayName: string | null,
): Role | null {
  if (draft.role) return draft.role;
  const userName = parseName(displayName ?? '');
  const [firstAssistant, ...otherAssistants] = draft.assistants ?? [];
  const team: [Role, (string | undefined)[]][] = [
    ['operator', [draft.operator]],
    ['first_assist', [firstAssistant]],
    ['assist', otherAssistants],
  ];
  const [match, ...otherMatches] = team.filter(([, names]) =>
    names.some((name) => isSamePerson(userName, parseName(name ?? ''))),
  );
  return match && otherMatches.length === 0 ? match[0] : null;
}
