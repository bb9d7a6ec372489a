import type { Occurrence, TextRange } from './findOccurrences';
import { isListLink, splitClauses, type Clause } from './splitClauses';
import {
  ACTION_WORD,
  DETAIL_WORD,
  DEVICE_WORD,
  MAINTENANCE_WORD,
  PLACEMENT_WORD,
  SIDE_WORD,
} from './vocabulary';

const WORD = /[\p{L}\p{N}]+/gu;

/** One listed procedure: its main clause, followed by the clauses that describe it. */
type Item = [Clause, ...Clause[]];

type Word = TextRange & { text: string };

/** Returns the words of `clause` that are not part of an excluded keyword. */
function listOtherWords({ text, start, occurrences }: Clause): Word[] {
  return Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    text: word,
    start: start + index,
    end: start + index + word.length,
  })).filter(
    (word) => !occurrences.some((range) => range.start < word.end && word.start < range.end),
  );
}

function hasOwnSubject(clause: Clause): boolean {
  return listOtherWords(clause).some(({ text }) => !DETAIL_WORD.test(text));
}

function hasFailure({ occurrences }: Clause): boolean {
  return occurrences.some(({ isFailure }) => isFailure);
}

/** Returns whether `clause` has an excluded keyword and no word follows it: "drain removal". */
function endsWithOccurrence(clause: Clause): boolean {
  const lastWordStart = listOtherWords(clause).at(-1)?.start ?? -1;
  return clause.occurrences.some(({ start }) => start > lastWordStart);
}

/** Returns whether the failure in `clause` is of another procedure, or on the other side. */
function isSeparateAttempt(clause: Clause, mainClause: Clause): boolean {
  return hasOwnSubject(clause) || [clause, mainClause].every(({ text }) => SIDE_WORD.test(text));
}

/** Returns whether `clause` belongs to `item`: "Central line, failed" and "PCN, výměna" are one. */
function continuesItem(clause: Clause, [mainClause]: Item): boolean {
  if (!isListLink(clause.link)) return true;
  if (hasFailure(clause)) return !isSeparateAttempt(clause, mainClause);
  if (hasOwnSubject(clause) || clause.text.trim() === '') return false;
  if (clause.link !== 'comma' || PLACEMENT_WORD.test(clause.text)) return false;
  if (clause.occurrences.length === 0) return true;
  return MAINTENANCE_WORD.test(clause.text) && !ACTION_WORD.test(mainClause.text);
}

function groupClauses(clauses: Clause[]): Item[] {
  const items: Item[] = [];
  for (const clause of clauses) {
    const item = items.at(-1);
    if (item && continuesItem(clause, item)) item.push(clause);
    else items.push([clause]);
  }
  return items;
}

/** Returns whether an excluded keyword in `clause` describes the procedure of `mainClause`. */
function cancelsProcedure(clause: Clause, mainClause: Clause): boolean {
  if (clause.occurrences.length === 0 || clause.link === 'history') return false;
  // "Hysteroscopy for bleeding abandoned", but not "LSCS for failed induction".
  if (clause.link === 'circumstance') return hasFailure(clause) && endsWithOccurrence(clause);
  if (clause.link !== 'remark') return true;
  // "Ventouse (failed)", but not "LSCS (failed ventouse)".
  if (hasFailure(clause)) return !isSeparateAttempt(clause, mainClause);
  // "PCN - výměna katétru", but not "Sutura rány (převaz za 2 dny)".
  return !hasOwnSubject(clause) || !ACTION_WORD.test(mainClause.text);
}

function hasCancellingKeyword(item: Item): boolean {
  return item.some((clause) => cancelsProcedure(clause, item[0]));
}

function cancelsEntry({ link, occurrences }: Clause): boolean {
  const isBackground = link === 'history' || link === 'circumstance';
  return !isBackground && occurrences.some((occurrence) => occurrence.cancelsEntry);
}

/** Returns whether `item` names a device without saying what was done with it. */
function isBareDevice(item: Item): boolean {
  const [{ text, occurrences }] = item;
  return (
    occurrences.length === 0 &&
    DEVICE_WORD.test(text) &&
    !item.some((clause) => ACTION_WORD.test(clause.text))
  );
}

/** Returns whether `item` places what its neighbour names: "Insertion and removal of drain". */
function isBarePlacement(item: Item | undefined): boolean {
  if (!item) return false;
  const [clause] = item;
  return PLACEMENT_WORD.test(clause.text) && !hasOwnSubject(clause) && !hasCancellingKeyword(item);
}

/** Returns the devices at the start of `items` that form a list with a conjunction: ", NGS a CŽK". */
function selectDeviceList(items: Item[]): Item[] {
  let listLength = 0;
  for (const [index, item] of items.entries()) {
    if (item[0].link === 'sequence' || !isBareDevice(item)) break;
    if (item[0].link === 'conjunction') listLength = index + 1;
  }
  return items.slice(0, listLength);
}

/** Returns the items that the excluded keywords of `item`, which is `items[index]`, cancel. */
function listCancelledItems(item: Item, index: number, items: Item[]): Item[] {
  if (!hasCancellingKeyword(item) || isBarePlacement(items[index + 1])) return [];
  const [clause] = item;
  const isMaintenance = clause.occurrences.length > 0 && MAINTENANCE_WORD.test(clause.text);
  if (!isMaintenance || item.some(hasFailure)) return [item];
  const previousItem = clause.link === 'conjunction' ? items[index - 1] : undefined;
  if (isBarePlacement(previousItem)) return [];
  // "Removal of drain and CVC".
  if (!endsWithOccurrence(clause) || !hasOwnSubject(clause))
    return [item, ...selectDeviceList(items.slice(index + 1))];
  // "CVC and drain removal". A plus sign ends the first procedure.
  const sharesAction = previousItem && clause.separator !== '+' && DEVICE_WORD.test(clause.text);
  return sharesAction && isBareDevice(previousItem) ? [previousItem, item] : [item];
}

/**
 * Returns the texts of `procedureKey` that `occurrences` do not cancel. Adjacent clauses stay in
 * one text, so that a keyword can span a separator: "incision and drainage".
 */
export function removeExcludedClauses(procedureKey: string, occurrences: Occurrence[]): string[] {
  const clauses = splitClauses(procedureKey, occurrences);
  if (clauses.some(cancelsEntry)) return [];
  const cancelledClauses = new Set([
    ...groupClauses(clauses).flatMap(listCancelledItems).flat(),
    ...clauses.filter((clause) => !isListLink(clause.link) && clause.occurrences.length > 0),
  ]);
  const remainingRanges: TextRange[] = [];
  let openRange: TextRange | null = null;
  for (const clause of clauses) {
    if (cancelledClauses.has(clause)) {
      openRange = null;
    } else if (openRange) {
      openRange.end = clause.end;
    } else if (listOtherWords(clause).length > 0) {
      openRange = { start: clause.start, end: clause.end };
      remainingRanges.push(openRange);
    }
  }
  return remainingRanges.map(({ start, end }) => procedureKey.slice(start, end));
}
