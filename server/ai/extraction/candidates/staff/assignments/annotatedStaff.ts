import { isProcedureHead } from '../../../mentions/clinical/phraseWords';
import {
  isInitial,
  isPastVerb,
  isTitle,
  type PersonMention,
} from '../../../mentions/people/personNames';
import type { SourceDocument } from '../../../pairs/findPairs';
import { isProse } from '../../../pairs/valueItems';
import { indexSpans, sliceSpan, type Span } from '../../../span';
import {
  hasOpenParenthesis,
  hasType,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  isWrappedLineStart,
  type Token,
} from '../../../token';
import { getDuty, type Assignment, type Duty } from '../duty';
import {
  createAssignment,
  getOwnDuty,
  hasTitle,
  splitEntries,
  type StaffEntry,
} from './staffLists';

const MAX_CELL_LENGTH = 30;
const MAX_WRAPPED_CELL_LENGTH = 6;
const MAX_REMARK_LENGTH = 5;
/** A caption such as "lekár" or "podpis" marks a signature, not a duty. */
const CAPTION_DUTIES: Duty[] = [
  'operator',
  'performed',
  'assistant',
  'anaesthetist',
  'supervisor',
  'otherStaff',
];

function isRunningText({ tokens }: SourceDocument, cell: Span): boolean {
  const words = sliceSpan(tokens, cell);
  return (
    words.length > MAX_CELL_LENGTH ||
    (words.length > MAX_WRAPPED_CELL_LENGTH && isWrappedLineStart(tokens, cell.start)) ||
    hasOpenParenthesis(
      sliceSpan(tokens, { start: cell.start - MAX_CELL_LENGTH, end: cell.start }),
    ) ||
    isProse(words.slice(0, Math.max(0, words.findIndex(isTitle)))) ||
    words.some((word) => hasType(word, 'narrative', 'letter')) ||
    words.some(
      ({ key }, index) =>
        key === '.' &&
        index > 2 &&
        isCapitalized(words[index + 1]) &&
        isLowerCase(words[index + 2]),
    )
  );
}

/** "Dr Cho performed triage" and "sedaci vedla dr. Malá" are clauses, whose verb has its own object. */
function isClause({ remarks }: StaffEntry, duty: Duty, firstOfCell: Token | undefined): boolean {
  const words = remarks.filter(isLowerCase);
  const followsObject =
    remarks[0] !== firstOfCell && isLowerCase(remarks[0]) && isPastVerb(remarks[0]);
  const hasObject =
    (duty !== 'operator' && words.some(isProcedureHead)) ||
    (duty === 'performed' && words.some(isUnknownWord));
  return followsObject || hasObject || remarks.some((word) => hasType(word, 'assistedBy'));
}

/** Reads the names of `cell` that have a duty beside them: "MUDr. Novák (operatér)". */
function readAnnotatedNames(document: SourceDocument, cell: Span): Assignment[] {
  if (isRunningText(document, cell)) return [];
  const words = sliceSpan(document.tokens, cell);
  return splitEntries(words, document.language === 'en').flatMap((entry) => {
    const duty = getOwnDuty(entry);
    const hasShortRemarks =
      entry.remarks.filter(({ kind }) => kind === 'word').length <= MAX_REMARK_LENGTH;
    // "Urology Registrar" is a grade without a name.
    const isFullName = hasTitle(entry)
      ? entry.titles.length + entry.name.length > 1
      : isInitial(words[0]) && entry.name[0] === words[0];
    return duty && isFullName && hasShortRemarks && !isClause(entry, duty, words[0])
      ? createAssignment(cell, entry, duty)
      : [];
  });
}

/** Reads the duty that a form prints below a name in a row of several. */
function readCaption(
  { tokens }: SourceDocument,
  person: PersonMention | undefined,
  caption: Span | undefined,
): Assignment[] {
  if (!person || !caption || caption.end - caption.start > MAX_REMARK_LENGTH) return [];
  const words = sliceSpan(tokens, caption);
  const duty = getDuty({ types: words.flatMap(({ types }) => types) });
  const isField = words.some((word) => word.key === ':' || hasType(word, 'title', 'seniorDoctor'));
  return duty && CAPTION_DUTIES.includes(duty) && !isField
    ? [{ ...person, duty, source: 'label' }]
    : [];
}

/** Returns the staff that no label introduces, but whose duty is written beside or below them. */
export function findAnnotatedStaff(
  document: SourceDocument,
  people: PersonMention[],
): Assignment[] {
  const { lines, labelsByIndex } = document;
  const peopleByIndex = indexSpans(people);
  return lines.flatMap(({ cells }, lineIndex) => {
    const cellsBelow = lines[lineIndex + 1]?.cells ?? [];
    const nameCount = cells.filter(({ start }) => peopleByIndex.has(start)).length;
    const captions = nameCount > 1 && cellsBelow.length === cells.length ? cellsBelow : [];
    return cells.flatMap(({ start, end }, cellIndex) => {
      const label = labelsByIndex.get(end - 1)?.label;
      const isInlineField =
        label !== undefined &&
        label.end > start &&
        (label.category === 'staff' || hasType(label, 'planned'));
      if (isInlineField || hasType(label, 'documentEvent', 'patient')) return [];
      // The last name of the cell can wrap onto the next line.
      const cell = {
        start: Math.max(start, label?.end ?? 0),
        end: peopleByIndex.get(end - 1)?.end ?? end,
      };
      return [
        ...readAnnotatedNames(document, cell),
        ...(label ? [] : readCaption(document, peopleByIndex.get(start), captions[cellIndex])),
      ];
    });
  });
}
