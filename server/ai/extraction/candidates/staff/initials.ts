import type { AnnotatedDocument } from '../../mentions/findMentions';
import { isTitle, type PersonMention } from '../../mentions/people/personNames';
import { sliceSpan } from '../../span';
import { hasKey, hasType, isUpperCase } from '../../token';
import type { ProcedureDocument } from '../types';

const MAX_INITIALS_LENGTH = 4;

/** Maps the initials that a legend defines, as in "EM = Dr E. Moss" or "Dr E. Moss (EM)", to people. */
function readLegend({ tokens, people }: AnnotatedDocument): Map<string, PersonMention> {
  const legend = new Map<string, PersonMention>();
  for (const person of people) {
    const { start, end } = person;
    const isDefinition = hasKey(tokens[start - 1], '=', '-');
    const isRemark = tokens[end]?.key === '(' && tokens[end + 2]?.key === ')';
    if (!isDefinition && !isRemark) continue;
    const initials = tokens[isDefinition ? start - 2 : end + 1];
    const abbreviatesName = person.words.some(
      (word) => !isTitle(word) && word.key[0] === initials?.key[0],
    );
    if (
      initials &&
      abbreviatesName &&
      isUpperCase(initials) &&
      initials.key.length <= MAX_INITIALS_LENGTH
    )
      legend.set(initials.text, person);
  }
  return legend;
}

/** Returns the person whose initials follow an operator label, or else mark the log line of `procedure`. */
export function findOperatorByInitials(document: ProcedureDocument): PersonMention | undefined {
  const { tokens, lines, pairs, procedure } = document;
  const legend = readLegend(document);
  const lineIndex = lines.findIndex(({ end }) => end > (procedure?.start ?? tokens.length));
  const spans = [
    ...pairs.flatMap(({ label, valueSpans }) =>
      label.category === 'staff' && hasType(label, 'operator', 'performed') ? valueSpans : [],
    ),
    ...lines.slice(lineIndex, lineIndex + 1),
  ];
  return spans
    .flatMap((span) => sliceSpan(tokens, span))
    .map(({ text }) => legend.get(text))
    .find(Boolean);
}
