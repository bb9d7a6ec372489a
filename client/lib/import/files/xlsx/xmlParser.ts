import { Parser } from 'saxen';

/** saxen truncates a character reference above U+FFFF, such as an emoji, to 16 bits. */
const LONG_CHARACTER_REFERENCE = /&#(x[1-9a-f][\da-f]{4,5}|[1-9]\d{4,6});/gi;

export type AttributeGetter = (name: string) => string | undefined;

/** Tag and attribute names have no namespace prefix. Text and values are decoded. */
export interface XmlHandler {
  onOpenTag(name: string, getAttribute: AttributeGetter): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function decodeLongReferences(text: string): string {
  return text.replace(LONG_CHARACTER_REFERENCE, (_, digits: string) =>
    String.fromCodePoint(Number(`0${digits}`)),
  );
}

function findAttribute(attributes: Record<string, string>, name: string): string | undefined {
  if (name in attributes) return attributes[name];
  for (const key in attributes) if (removePrefix(key) === name) return attributes[key];
  return undefined;
}

export function createXmlParser(handler: XmlHandler): Parser {
  return new Parser()
    .on('openTag', (tagName, getAttributes, decodeEntities) =>
      handler.onOpenTag(removePrefix(tagName), (name) => {
        const value = findAttribute(getAttributes(), name);
        return value && decodeEntities(value);
      }),
    )
    .on('closeTag', (tagName) => handler.onCloseTag?.(removePrefix(tagName)))
    .on('text', (text, decodeEntities) =>
      handler.onText?.(decodeEntities(decodeLongReferences(text))),
    )
    .on('cdata', (text) => handler.onText?.(text));
}
