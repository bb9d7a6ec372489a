import { LABELS } from '../vocabulary/labels';
import { NUMBER_NOUNS } from '../vocabulary/numbers';
import { isFollowedByColon, takeTokens, type FieldKind, type Label, type Token } from './tokens';
import { listDeletions, parseKeys } from './vocabulary';

const MAX_LABEL_TOKEN_COUNT = 4;
const MIN_FUZZY_LENGTH_WITH_COLON = 6;
const MIN_FUZZY_LENGTH = 10;

const LABEL_ENTRIES = (Object.keys(LABELS) as FieldKind[]).flatMap((kind) =>
  parseKeys(LABELS[kind]).map((key) => [key, kind] as const),
);
const MAX_KEY_LENGTH = Math.max(...LABEL_ENTRIES.map(([key]) => key.length));
const KIND_BY_KEY = new Map(LABEL_ENTRIES);
const KIND_BY_DELETION = new Map(
  LABEL_ENTRIES.filter(([key]) => key.length >= MIN_FUZZY_LENGTH_WITH_COLON).flatMap(
    ([key, kind]) => listDeletions(key).map((deletion) => [deletion, kind] as const),
  ),
);

function findFuzzyKind(key: string, last: Token): FieldKind | undefined {
  const minLength = isFollowedByColon(last) ? MIN_FUZZY_LENGTH_WITH_COLON : MIN_FUZZY_LENGTH;
  if (key.length < minLength || key.length > MAX_KEY_LENGTH) return undefined;
  return listDeletions(key)
    .map((deletion) => KIND_BY_DELETION.get(deletion))
    .find(Boolean);
}

function canContinueLabel({ isCellStart, gap }: Token): boolean {
  return !isCellStart && !gap.includes(':');
}

function isNumberLabelEnd({ kind }: Label, token: Token): boolean {
  return (kind === 'id' || kind === 'phone') && NUMBER_NOUNS.hasWord(token);
}

/** Returns the longest entry of the label tables that starts at `first`. */
function readLabel(first: Token): Label | undefined {
  const words = takeTokens(
    first,
    MAX_LABEL_TOKEN_COUNT,
    (token, index) => token.type === 'word' && (index === 0 || canContinueLabel(token)),
  );
  const allowsFuzzyMatch = first.isCellStart || first.isCapitalized;
  let label: Label | undefined;
  let key = '';
  for (const last of words) {
    key += last.key;
    const isFuzzy = allowsFuzzyMatch && last.key.length > 1;
    const kind = KIND_BY_KEY.get(key) ?? (isFuzzy ? findFuzzyKind(key, last) : undefined);
    if (kind) label = { kind, first, last };
    else if (label && label.last === last.previous && isNumberLabelEnd(label, last))
      label.last = last;
  }
  return label;
}

/** Joins pairs such as `Surgeon name` and `Patient address`. The more specific part decides. */
function readCompoundLabel(first: Token): Label | undefined {
  const head = readLabel(first);
  const next = head?.last.next;
  const tail = next && canContinueLabel(next) ? readLabel(next) : undefined;
  if (!head || !tail || (head.kind !== 'name' && tail.kind !== 'name')) return head;
  const isComplete = isFollowedByColon(tail.last) || tail.last.next?.isCellStart;
  if (!isComplete && head.kind !== tail.kind) return head;
  return { kind: head.kind === 'name' ? tail.kind : head.kind, first, last: tail.last };
}

/** Words such as `patient`, `name` and `operation` are labels only where a form would put one. */
function isInLabelPosition({ kind, first, last }: Label): boolean {
  if (!['name', 'staff', 'clinical'].includes(kind) || first.isCellStart) return true;
  const followsWord = first.gap === ' ' && first.previous?.type === 'word';
  if (kind === 'name') return isFollowedByColon(last) && (first.isCapitalized || !followsWord);
  return isFollowedByColon(last) || first.previous?.type === 'number';
}

export function assignLabels(tokens: Token[]): void {
  for (const token of tokens) {
    const label = token.label ? undefined : readCompoundLabel(token);
    if (!label || !isInLabelPosition(label)) continue;
    for (const part of takeTokens(token, Infinity, ({ previous }) => previous !== label.last)) {
      part.label = label;
    }
  }
}
