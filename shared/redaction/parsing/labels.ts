import { createLazyGetter } from '@shared/lazy';
import { FUNCTION_WORDS, WORD_SURNAMES } from '../vocabulary/commonWords';
import { DOCUMENT_NOUNS, LABELS, LABEL_KEYWORDS } from '../vocabulary/labels';
import { NUMBER_NOUNS } from '../vocabulary/numbers';
import { HONORIFICS, PATIENT_WORDS } from '../vocabulary/people';
import {
  isFollowedByColon,
  isLowerCase,
  isNumber,
  isPatientLabel,
  takeTokens,
  type FieldKind,
  type Label,
  type Token,
} from './tokens';
import { listDeletions, parseKeys } from './vocabulary';

const MAX_LABEL_TOKEN_COUNT = 4;
const MIN_FUZZY_LENGTH_WITH_COLON = 6;
const MIN_FUZZY_LENGTH = 10;
const MAX_FUZZY_LENGTH = 24;
const MIN_ABBREVIATION_LENGTH = 4;

const getKindByKey = createLazyGetter(
  () =>
    new Map(
      (Object.keys(LABELS) as FieldKind[]).flatMap((kind) =>
        parseKeys(LABELS[kind]).map((key) => [key, kind] as const),
      ),
    ),
);

const getKindByDeletion = createLazyGetter(
  () =>
    new Map(
      [...getKindByKey()]
        .filter(([key]) => key.length >= MIN_FUZZY_LENGTH_WITH_COLON)
        .flatMap(([key, kind]) => listDeletions(key).map((deletion) => [deletion, kind] as const)),
    ),
);

function listOuterTrigrams(key: string): string[] {
  return [`^${key.slice(0, 3)}`, key.slice(-3)];
}

const getLabelTrigrams = createLazyGetter(
  () => new Set([...getKindByKey().keys()].flatMap(listOuterTrigrams)),
);

const getKindsByPrefix = createLazyGetter(() => {
  const kindsByPrefix = new Map<string, Set<FieldKind>>();
  for (const [key, kind] of getKindByKey()) {
    for (let length = MIN_ABBREVIATION_LENGTH; length < key.length; length++) {
      const prefix = key.slice(0, length);
      kindsByPrefix.set(prefix, (kindsByPrefix.get(prefix) ?? new Set<FieldKind>()).add(kind));
    }
  }
  return kindsByPrefix;
});

/** Reads `Priezv.:` as the labels that start with it, when they are all of one kind. */
function findAbbreviatedKind(key: string, last: Token): FieldKind | undefined {
  if (key.length < MIN_ABBREVIATION_LENGTH || !last.next?.gap.startsWith('.:')) return undefined;
  const [kind, ...otherKinds] = getKindsByPrefix().get(key) ?? [];
  return otherKinds.length === 0 ? kind : undefined;
}

function findFuzzyKind(key: string, last: Token): FieldKind | undefined {
  const minLength = isFollowedByColon(last) ? MIN_FUZZY_LENGTH_WITH_COLON : MIN_FUZZY_LENGTH;
  if (key.length < minLength || key.length > MAX_FUZZY_LENGTH) return undefined;
  // One edit leaves the beginning or the end of a label intact.
  if (!listOuterTrigrams(key).some((trigram) => getLabelTrigrams().has(trigram))) return undefined;
  return listDeletions(key)
    .map((deletion) => getKindByDeletion().get(deletion))
    .find(Boolean);
}

function canContinueLabel({ isCellStart, gap }: Token): boolean {
  return !isCellStart && !gap.includes(':');
}

function isNumberLabelEnd({ kind }: Label, token: Token): boolean {
  return (kind === 'id' || kind === 'phone') && NUMBER_NOUNS.hasWord(token);
}

function readLabelWords(first: Token): Token[] {
  return takeTokens(
    first,
    MAX_LABEL_TOKEN_COUNT,
    (token, index) => token.type === 'word' && (index === 0 || canContinueLabel(token)),
  );
}

/** Returns the longest entry of the label tables that starts at `first`. */
function readLabel(first: Token): Label | undefined {
  const allowsFuzzyMatch = first.isCellStart || first.isCapitalized;
  let label: Label | undefined;
  let key = '';
  for (const last of readLabelWords(first)) {
    key += last.key;
    const continuesSentence = last.next?.gap === ' ' && isLowerCase(last.next);
    const isFuzzy = allowsFuzzyMatch && last.key.length > 1 && !continuesSentence;
    // `a dr.` and `by T.` are not `adr.` and `byt`.
    if (key.length === 3 && last.previous === first && last.gap === ' ') continue;
    const kind =
      getKindByKey().get(key) ??
      findAbbreviatedKind(key, last) ??
      (isFuzzy ? findFuzzyKind(key, last) : undefined);
    if (kind) label = { kind, first, last };
    else if (label && label.last === last.previous && isNumberLabelEnd(label, last))
      label.last = last;
  }
  return label;
}

/** Matches the last label of `Patient Surgeon`, whose values are on the next line. */
function endsHeaderRow({ first, last }: Label): boolean {
  return first.isCapitalized && last.next?.isLineStart === true && !isFollowedByColon(last);
}

/** Joins pairs such as `DOB/Age`, `Surgeon name` and `Patient address`. */
function readCompoundLabel(first: Token): Label | undefined {
  const head = readLabel(first);
  const next = head?.last.next;
  const tail = next && canContinueLabel(next) ? readLabel(next) : undefined;
  if (!head || !tail) return head;
  if (tail.first.gap.trim() === '/') return { ...head, last: tail.last };
  if (head.kind !== 'name' && tail.kind !== 'name') return head;
  if (tail.kind === 'staff' && endsHeaderRow(tail)) return head;
  const isComplete = isFollowedByColon(tail.last) || tail.last.next?.isCellStart;
  if (!isComplete && head.kind !== tail.kind) return head;
  return { kind: head.kind === 'name' ? tail.kind : head.kind, first, last: tail.last };
}

/** Extends a label over a qualifier before its colon: `Name (last, first):`, `Číslo klienta:`. */
function includeQualifier(label: Label): Label {
  const { next } = label.last;
  if (!label.first.isCellStart || !next || !canContinueLabel(next)) return label;
  const words = readLabelWords(next);
  const last = words.at(-1);
  if (!last || !isFollowedByColon(last)) return label;
  if (/^\.? ?[,(/] ?$/.test(next.gap)) return { ...label, last };
  const isQualifiable = isPatientLabel(label) && !PATIENT_WORDS.hasWord(label.last);
  if (!isQualifiable || !words.every(isLowerCase) || !label.first.isCapitalized) return label;
  // A qualifier can also change the kind: `Meno lekára:`, `Encounter date:`.
  const { kind } = inferLabel(words) ?? label;
  const changesKind =
    kind === 'staff' ? label.kind === 'name' : kind === 'other' && label.kind === 'id';
  return { ...label, kind: changesKind ? kind : label.kind, last };
}

/** Matches `Ward` in `June Ward | 4471203`, but not in `Surgical Ward 7`. */
function isSurname(token: Token): boolean {
  const { gap, next, previous } = token;
  if (gap !== ' ' || !previous?.isCapitalized || previous.label) return false;
  return WORD_SURNAMES.hasWord(token) && /^(,|\s*\|)|\d{4}/.test(`${next?.gap}${next?.text}`);
}

/** Matches `koniec` in `Nižný koniec 41, Odorín`. */
function endsStreetName({ gap, next, previous }: Token): boolean {
  const precedesHouseNumber =
    next?.gap === ' ' && /^\d{1,3}$/.test(next.text) && next.next?.gap === ', ';
  return precedesHouseNumber && gap === ' ' && /([ýí]|n[yi])$/i.test(previous?.text ?? '');
}

/** Words such as `patient`, `name` and `operation` are labels only where a form would put one. */
function isInLabelPosition(label: Label): boolean {
  const { kind, first, last } = label;
  const { next } = last;
  if (kind === 'clinical' && DOCUMENT_NOUNS.hasWord(next)) return false;
  const startsProse = next?.gap === ' ' && isLowerCase(next) && FUNCTION_WORDS.hasWord(next);
  if (kind === 'name' && startsProse) return false;
  // `MR` is also the label of a medical record number.
  if (HONORIFICS.hasWord(last) && !/\d/.test(last.next?.text ?? '') && !isFollowedByColon(last))
    return false;
  if (isSurname(last) || (kind === 'other' && endsStreetName(last))) return false;
  if (!['name', 'staff', 'clinical'].includes(kind) || first.isCellStart) return true;
  if (first.previous?.label?.first.isLineStart && endsHeaderRow(label)) return true;
  const followsWord = first.gap === ' ' && first.previous?.type === 'word';
  const isNumbered = first.previous?.type === 'number' && !PATIENT_WORDS.hasWord(first);
  if (kind === 'name' && isNumbered && first.isCapitalized) return true;
  if (kind === 'name') return isFollowedByColon(last) && (first.isCapitalized || !followsWord);
  return isFollowedByColon(last) || first.previous?.type === 'number';
}

/** Returns `words` as a label when one of them tells its kind. */
export function inferLabel(words: Token[]): Label | undefined {
  const [first] = words;
  const last = words.at(-1);
  const kind = LABEL_KEYWORDS.find(([, keywords]) => words.some(keywords.hasWord))?.[0];
  return kind && first && last && { kind, first, last };
}

function readUnlistedLabel(first: Token): Label | undefined {
  if (!first.isCellStart || !first.isCapitalized) return undefined;
  const words = readLabelWords(first);
  const last = words.at(-1);
  if (!last || !isFollowedByColon(last)) return undefined;
  // In `Demir Surgeon:` a value precedes a label.
  if (
    words.slice(1).some((word) => (word.isCapitalized || word.gap.includes(',')) && readLabel(word))
  )
    return undefined;
  return inferLabel(words);
}

export function assignLabels(tokens: Token[]): void {
  for (const token of tokens) {
    if (token.label) continue;
    const baseLabel = readCompoundLabel(token) ?? readUnlistedLabel(token);
    if (!baseLabel || !isInLabelPosition(baseLabel)) continue;
    const label = includeQualifier(baseLabel);
    for (const part of takeTokens(token, Infinity, ({ previous }) => previous !== label.last)) {
      part.label = label;
    }
  }
}

/** Without a colon or a number after it, a label's word can be part of a value: `Mr Ward`. */
export function startsField({ label }: Token): boolean {
  return label !== undefined && (isFollowedByColon(label.last) || isNumber(label.last.next));
}
