import type { Font } from './wrapText';

// All lengths are CSS pixels; A4 is 793.7 × 1122.5. The page box is a little shorter than the
// sheet, so that rounding in a print engine never spills into a blank page.
const PAGE_WIDTH = 793;
const PAGE_HEIGHT = 1114;
const PAGE_MARGINS = { top: 40, bottom: 32, left: 64, right: 45 };

export const CONTENT_WIDTH = PAGE_WIDTH - PAGE_MARGINS.left - PAGE_MARGINS.right;
export const CONTENT_HEIGHT = PAGE_HEIGHT - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
export const LINE_HEIGHT = 14;
/** The height of a row without its lines: padding and border. */
export const ROW_SPACING = 9;
export const COLUMN_GAP = 8;

export const FONTS = {
  body: { size: 11.5 },
  strong: { size: 11.5, isBold: true },
  detail: { size: 10 },
  note: { size: 10 },
  label: { size: 10, isBold: true },
} satisfies Record<string, Font>;
export type FontName = keyof typeof FONTS;

const FONT_RULES = Object.entries<Font>(FONTS).map(
  ([name, { size, isBold }]) =>
    `.${name} { font-size: ${size}px; font-weight: ${isBold ? 700 : 400} }`,
);

// Only text, borders and SVG are used, because printing omits backgrounds.
export const STYLESHEET = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none }
body {
  width: ${PAGE_WIDTH}px; color: #000; text-rendering: geometricPrecision;
  font: ${FONTS.body.size}px/${LINE_HEIGHT}px Helvetica, Arial, Roboto, sans-serif;
}
p, h1, h2 { white-space: pre; font-variant-ligatures: none }
span { line-height: 0 }
${FONT_RULES.join('\n')}
.detail, .note { color: #444 }
.note { font-style: italic }

.page {
  height: ${PAGE_HEIGHT}px;
  padding: ${PAGE_MARGINS.top}px ${PAGE_MARGINS.right}px 0 ${PAGE_MARGINS.left}px;
}
.page + .page { page-break-before: always; break-before: page }

.row { display: flex; padding-top: 4px; border-bottom: 1px solid #ccc }
.row p { flex: none }
.right { text-align: right }
.ruled { align-items: flex-end; padding-bottom: 4px; border-bottom-color: #000 }
.plain { border-bottom: 0 }
.total { position: relative; top: -1px; border-top: 1px solid #000; border-bottom: 0 }

.title { display: flex; justify-content: space-between; padding-top: 34px; border-bottom: 2px solid #000 }
h1 { font-size: 30px; line-height: 40px; letter-spacing: -0.3px }
.heading { padding-top: 24px }
h2 { font-size: 15px; line-height: 20px }

.totals { display: flex; padding-top: 18px }
.totals div { flex: 1; padding: 9px 12px; border: 1px solid #000; border-left: 0 }
.totals div:first-child { border-left: 1px solid #000; border-right-width: 3px }
.totals .count { font-size: 22px; line-height: 28px; font-weight: 700 }
.bar { display: inline-block; margin-left: 6px; vertical-align: top }

.signatures { display: flex; align-items: flex-end; justify-content: space-between; padding: 12px 0 4px }
.signatures p { padding-top: 3px; border-top: 1px solid #000 }
.signatures .stamp { height: 100%; padding: 4px 8px; border: 1px dashed #666 }
`;
