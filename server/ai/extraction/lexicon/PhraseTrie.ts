import type { Token } from '../token';
import type { TermType } from '../vocabulary/types';
import { splitKeys } from './phraseList';

const MIN_AFFIX_LENGTH = 3;
const MAX_AFFIX_LENGTH = 22;

interface TrieNode {
  /** Keyed by a word, a `stem*` or a `*suffix`. */
  children: Map<string, TrieNode>;
  types: TermType[];
}

export interface PhraseMatch {
  end: number;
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
    node?.types.some((type) => index === 0 || type !== 'modifier'),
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

  /** Returns the longest phrase that begins at `start` and stays within one block. */
  findLongestMatch(tokens: Token[], start: number): PhraseMatch | undefined {
    let match: PhraseMatch | undefined;
    let nodes = [this.root];
    for (let index = start; nodes.length > 0; index++) {
      const token = tokens[index];
      if (!token || token.kind === 'placeholder' || (index > start && token.startsBlock)) break;
      nodes = nodes.flatMap((node) => findChildren(node, token.key));
      const types = nodes.flatMap((node) => node.types);
      if (types.length > 0) match = { end: index + 1, types };
    }
    return match;
  }
}
