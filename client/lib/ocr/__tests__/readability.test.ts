import { describe, expect, it } from 'vitest';
import { readPageText } from '..';
import { PAGE, createWordBoxes } from './fixtures';

const GARBLED_PAGE = `
PRLPROCHDURE DIAGNOSIS: nless jaundice, POSTPROCNDURE DIAGNOBÍS, Pancroatie head
nn PROCHDURE PRIEPORMEDI Pndoscopie últrasound wih ne needle biopny MEDICAPIONS:
Propofol per anostheskí DRNOKUPKON: Wiih (ho patlení ln the letí laterál
position, the dlnear echoondoscope was advanced to the second portom of the
dumdenum 272 22 min hypoochole leslon obstrúcied cho bile duúci, which onnurod
15 mn butted ho portal vela, and the superior mesenteorie artery Was lroo, di
ranaduodenal pasca were made will 29 gauge needke, and he cytotechnolojtikí
confirmed adedgnacy No livor loxions were koeon UOMPIELICATIONNÍ None imimodiat
PLAN; PCI wlh moral stent tomorrow. Present at tumor board once patholojcy Is
final`;

function isReadable(text, pageIndex = 0) {
  return readPageText(createWordBoxes(text), pageIndex) !== null;
}

describe('a first page', () => {
  it.each([
    PAGE,
    '12.5.2026 Appendectomy Dr Novak',
    'Dat.výk.:27.01.26 Dg.:Apendicitida Výkon:Apendektomie Oper.:MUDr.Nedvídek',
    'DAT_OPER=26.05.2026 VYKON_TEXT=Thymektomie OPERATER=Horn|SAL=R1',
    'Provedeno..........17.2.2026 Intervence.........Ablace',
    '"Procedure" "Laparoscopic appendectomy" "Surgeon" "Carter"',
    '3. 2. 26 TAPP l. dx.\nop. Horák, as. já',
    'Excízia fibrómu chrbta v LA\nMUDr. Novák',
    'The wound was closed in layers.',
    'Operation: Whipple\nSurgeon: Carter',
    `O P E R A Č N Ý   P R O T O K O L\nP R I E B E H\n${PAGE}`,
    `${PAGE}\n${'Počet rúšok        súhlasí\n'.repeat(15)}`,
    'Lap chole, assisted Mr Shah, 50 min\nd/w conoulfant, home fomorrow\naku síbanemocnica',
  ])('accepts text %#', (text) => {
    expect(isReadable(text)).toBe(true);
  });

  it.each([
    '',
    'Strana 1',
    'OPERAČNY PROTOKOL Pacient k Rodné Čislo Operačny vyhon k ka k Operatér © R Asistent »',
    '"NIA 09 VYNVAOAHNASHO "Z Od "8 dd SVA "S 06/1S 08 31777 "IVOaN "HOLOW FO Id "LIZOd VIDYTNWLLS',
    'NOONE pn MO o eo RR RR IR Rn RD eeee sRRa ae vr ve oken —- sene i oo nasa',
  ])('rejects %j', (text) => {
    expect(isReadable(text)).toBe(false);
  });

  it.each([
    ['a heading', 'IMPLANTAČNÍ PROTOKOL'],
    ['a letterhead', 'Corrib Regional Hospital, Galway\nDISCHARGE SUMMARY'],
    ['labels', 'OPERATION NOTE\nPatient:\nProcedure:\nSurgeon:\nFindings'],
    ['garbled words', GARBLED_PAGE],
    [
      'parts of sentences',
      `${PAGE}\nthe secor    port     m of the duodenum\nmeasured      m n It abu\nNo       liver       lesions       were seen\nstent tomo © R r board once r`,
    ],
  ])('rejects a page that blur has reduced to %s', (_remainder, text) => {
    expect(isReadable(text)).toBe(false);
  });

  it('rejects a page on which many words are read from a sliver of their letters', () => {
    const words = createWordBoxes(PAGE).map((word, index) =>
      index % 4 === 0 ? { ...word, top: word.top + 8, height: 6 } : word,
    );
    expect(readPageText(words)).toBeNull();
  });
});

describe('a later page', () => {
  it.each(['MUDr. Ján Novák', 'Signed: Dr A. B. Lee', 'Strana 2/2\nPodpis a pečiatka lekára:'])(
    'accepts %j, which is not a first page',
    (text) => {
      expect([isReadable(text, 0), isReadable(text, 1)]).toEqual([false, true]);
    },
  );

  it.each(['', 'EEE om m O RR nm'])('rejects %j', (text) => {
    expect(isReadable(text, 1)).toBe(false);
  });
});
