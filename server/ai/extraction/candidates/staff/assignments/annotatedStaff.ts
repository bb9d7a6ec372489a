import type { AnnotatedDocument } from '../../../mentions/findMentions';
import { isInitial } from '../../../mentions/people/personNames';
import type { SourceDocument } from '../../../pairs/findPairs';
import { indexSpans, sliceSpan, type Span } from '../../../span';
import {
  hasType,
  includesType,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  type Token,
} from '../../../token';
import { hasEnding, isProcedureHead } from '../../../wordClasses';
import type { Assignment, Duty } from '../duty';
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

function isRunningText({ tokens }: SourceDocument, cell: Span): boolean {
  const words = sliceSpan(tokens, cell);
  const continuesSentence =
    words[0]?.startsLine === true && !words[0].startsBlock && isLowerCase(tokens[cell.start - 1]);
  return (
    words.length > MAX_CELL_LENGTH ||
    (words.length > MAX_WRAPPED_CELL_LENGTH && continuesSentence) ||
    includesType(words, 'narrative', 'letter') ||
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
    remarks[0] !== firstOfCell && isLowerCase(remarks[0]) && hasEnding(remarks[0], 'pastTense');
  const hasObject =
    (duty !== 'operator' && words.some(isProcedureHead)) ||
    (duty === 'performed' && words.some(isUnknownWord));
  return followsObject || hasObject || includesType(remarks, 'assistedBy');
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

/** Returns the staff that no label introduces, but whose duty is written beside them. */
export function findAnnotatedStaff(document: AnnotatedDocument): Assignment[] {
  const { lines, labelsByIndex, people } = document;
  const peopleByIndex = indexSpans(people);
  const cells = lines.flatMap((line) => line.cells);
  return cells.flatMap(({ start, end }) => {
    const label = labelsByIndex.get(end - 1)?.label;
    const isInlineField =
      label !== undefined &&
      label.end > start &&
      (label.category === 'staff' || hasType(label, 'planned'));
    if (isInlineField || hasType(label, 'documentEvent', 'patient')) return [];
    // The last name of the cell can wrap onto the next line.
    return readAnnotatedNames(document, {
      start: Math.max(start, label?.end ?? 0),
      end: peopleByIndex.get(end - 1)?.end ?? end,
    });
  });
}
