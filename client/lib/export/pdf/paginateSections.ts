import escapeHtml from 'escape-html';
import { createBlock, createParagraph, joinBlocks, type Block } from './blocks';

export interface Section {
  title?: string;
  description?: string;
  /** The column headings. Like the title, they are repeated on each page of the section. */
  headerRow?: Block;
  blocks: Block[];
}

const EMPTY_BLOCK = joinBlocks([]);

function createHeading({ title, description, headerRow }: Section, suffix = ''): Block {
  if (!title) return EMPTY_BLOCK;
  const html = `<h2>${escapeHtml(title)}  <span class="detail">${escapeHtml(suffix)}</span></h2>`;
  return joinBlocks([
    createBlock('heading', 48, html),
    description ? createParagraph(description, 'detail') : EMPTY_BLOCK,
    headerRow ?? EMPTY_BLOCK,
  ]);
}

function fitBlock(block: Block, maxHeight: number): [head: Block | null, tail: Block | null] {
  if (block.height <= maxHeight) return [block, null];
  return block.splitBlock?.(maxHeight) ?? [null, block];
}

/**
 * Returns the blocks of each page. Print engines differ in where they break pages and whether they
 * repeat table headers, so none of that is left to them. A heading never ends a page, and no page
 * is empty.
 */
export function paginateSections(
  sections: readonly Section[],
  pageHeight: number,
  continuedLabel: string,
): Block[][] {
  let page: Block[] = [];
  let remainingHeight = pageHeight;
  const pages = [page];

  function startPage(): void {
    if (page.length === 0) throw new Error(`A block does not fit pageHeight ${pageHeight}.`);
    page = [];
    pages.push(page);
    remainingHeight = pageHeight;
  }

  for (const section of sections) {
    const continuedHeading = createHeading(section, continuedLabel);
    let pendingHeading: Block | null = createHeading(section);
    for (const block of section.blocks) {
      let remainder: Block | null = block;
      while (remainder) {
        const heading = pendingHeading ?? EMPTY_BLOCK;
        const [head, tail] = fitBlock(remainder, remainingHeight - heading.height);
        if (head) {
          page.push(heading, head);
          remainingHeight -= heading.height + head.height;
          pendingHeading = null;
        }
        if (tail) {
          startPage();
          pendingHeading ??= continuedHeading;
        }
        remainder = tail;
      }
    }
  }
  return pages;
}
