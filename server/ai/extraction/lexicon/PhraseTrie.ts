import { scanSpans, type Span } from '../span';
import type { Token } from '../token';
import type { TermType } from '../vocabulary/types';
import { splitKeys } from './phraseList';

const MIN_AFFIX_LENGTH = 3;
const MAX_AFFIX_LENGTH = 22;
/** Types that add to those of a word's suffix instead of replacing them. */
const ANNOTATION_TYPES: TermType[] = [
  'eponymHead',
  'genericTerm',
  'incidental',
  'symptom',
  'complication',
  'compoundHead',
  'step',
  'implantation',
];

interface TrieNode {
  /** Keyed by a word, a `stem*` or a `*suffix`. */
  children: Map<string, TrieNode>;
  types: TermType[];
}

interface PhraseMatch extends Span {
  types: TermType[];
}

function createNode(): TrieNode {
  return { children: new Map(), types: [] };
}

function getOrCreateChild(node: TrieNode, pattern: string): TrieNode {
  const child = node.children.get(pattern) ?? createNode();
  node.children.set(pattern, child);
  return child;
}

/** The longest suffix applies only to a word that is not listed itself or by its stem. */
function findChildren({ children }: TrieNode, key: string): TrieNode[] {
  if (children.size === 0) return [];
  const matches = [children.get(key)];
  let suffixMatch: TrieNode | undefined;
  const maxLength = Math.min(key.length, MAX_AFFIX_LENGTH);
  for (let length = MIN_AFFIX_LENGTH; length <= maxLength; length++) {
    matches.push(children.get(`${key.slice(0, length)}*`));
    suffixMatch = children.get(`*${key.slice(-length)}`) ?? suffixMatch;
  }
  const isListed = matches.some((node, index) =>
    // An anatomical stem does not hide a suffix: "prostat*" and "prostatektómia".
    node?.types.some(
      (type) => !ANNOTATION_TYPES.includes(type) && (index === 0 || type !== 'modifier'),
    ),
  );
  return [...matches, isListed ? undefined : suffixMatch].filter((node) => node !== undefined);
}

/** Maps vocabulary phrases to their term types. */
export class PhraseTrie {
  private readonly root = createNode();

  addPhrase(phrase: string, type: TermType): void {
    let nodes = [this.root];
    for (const word of splitKeys(phrase)) {
      nodes = nodes.flatMap((node) =>
        word.split('|').map((pattern) => getOrCreateChild(node, pattern)),
      );
    }
    for (const node of nodes) {
      if (!node.types.includes(type)) node.types.push(type);
    }
  }

  hasWord(key: string): boolean {
    return findChildren(this.root, key).length > 0;
  }

  /** Returns the types of the phrase of `keys` if the vocabulary spells it out. */
  getListedTypes(...keys: string[]): TermType[] {
    return (
      keys.reduce<TrieNode | undefined>((node, key) => node?.children.get(key), this.root)?.types ??
      []
    );
  }

  getTypes(key: string): TermType[] {
    return findChildren(this.root, key).flatMap(({ types }) => types);
  }

  /** Returns the longest phrase at each position. A phrase stays within one block. */
  findMatches(tokens: Token[]): PhraseMatch[] {
    const firstNodesByKey = new Map<string, TrieNode[]>();
    return scanSpans(tokens, (start) => {
      const key = tokens[start]?.key ?? '';
      let nodes = firstNodesByKey.get(key) ?? findChildren(this.root, key);
      firstNodesByKey.set(key, nodes);
      let match: PhraseMatch | undefined;
      for (let end = start + 1; nodes.length > 0; end++) {
        const types = nodes.reduce<TermType[]>((all, node) => all.concat(node.types), []);
        if (types.length > 0) match = { start, end, types };
        const next = tokens[end];
        nodes =
          next && !next.startsBlock ? nodes.flatMap((node) => findChildren(node, next.key)) : [];
      }
      return match;
    });
  }
}
