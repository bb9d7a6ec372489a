/** The part of saxen that the XLSX reader uses. The package ships no types. */
declare module 'saxen' {
  type EntityDecoder = (text: string) => string;

  interface ParserHooks {
    openTag(name: string, getAttributes: () => Record<string, string>, decode: EntityDecoder): void;
    closeTag(name: string): void;
    text(text: string, decode: EntityDecoder): void;
    cdata(text: string): void;
  }

  /** `write` and `end` throw on malformed XML. */
  export class Parser {
    on<Name extends keyof ParserHooks>(name: Name, hook: ParserHooks[Name]): this;
    write(xml: string): this;
    end(): void;
  }
}
