import { describe, expect, it } from 'vitest';
import { redactPatientIdentifiers } from '..';
import { expectRedaction } from './annotatedText';

describe('typography', () => {
  const report =
    "Patient: Siân O'Neill-Griffiths  MRN RX-447120\nTel. 312-555-0147\nSurgeon: Mr Reed";
  const expectedText = 'Patient: [NAME]  MRN [ID]\nTel. [PHONE]\nSurgeon: Mr Reed';

  it.each([
    ['CR line ends', report.replaceAll('\n', '\r')],
    ['non-breaking spaces', report.replaceAll(' ', '\u00a0')],
    ['non-breaking hyphens', report.replaceAll('-', '\u2011')],
    ['zero-width spaces', report.replace(/\w\w/g, '$&\u200b')],
    ['soft hyphens', report.replace(/[a-z]{2}/g, '$&\u00ad')],
    ['a byte order mark', `\ufeff${report}`],
    ['a typographic apostrophe', report.replace("'", '’')],
    ['a ligature', report.replace('ffi', '\ufb03')],
  ])('redacts a report with %s', (_, text) => {
    expect(redactPatientIdentifiers(text).text).toBe(expectedText);
  });
});

describe('an identifier that wraps with spaces or a blank line', () => {
  it.each([
    'Nemocný [NAME Jan Zboja], narozen [DOB 26. 4].  \n[DOB 1958], přivezen dnes',
    'Nemocný [NAME Jan Zboja], narozen [DOB 26. 4].\n    [DOB 1958], přivezen dnes',
    'Patient: [NAME Tobias Oddie], NHS [ID 620 471]  \n[ID 3069], stable',
    'Patient: [NAME Tobias Oddie], NHS [ID 620 471]\n\n[ID 3069], stable',
  ])('%j', expectRedaction);
});

describe('reports in upper case or without accents', () => {
  it.each([
    'PT: [NAME MSGT] (RET) [NAME LYMAN FAIRWEATHER]',
    'LAST NAME [NAME GOTOBED]   FIRST NAME [NAME MAUREEN]',
    'PT: [NAME IB??EZ MU?OZ]',
    'THE RECORD OF BABY BOY [NAME VANG]',
    'PACIENT: [NAME JÁN KĽUČIAR]\nVÝSLEDOK S P. [NAME KĽUČIAROM] ZAJTRA.',
    '[NAME JOHN QUILL]\nNHS [ID 620 471 9938]   [ADDRESS GLEBE COTTAGE, BACK LANE, CLITHEROE]',
    '[NAME JOHN QUILL]  MRN [ID 4471203]\n[ADDRESS BALLINASTRAW, GOREY]',
    'BYDLISKO: [ADDRESS NIZNY KONIEC 41, ODORIN]',
    'ACUTE MEDICAL UNIT\n[NAME SHERIDAN, PACKIE] DONE ON 18/03/2026',
    '[NAME JOHN QUILL]  MRN [ID 4471203]\n[ADDRESS KNOCKANURE CROSS, MOYVANE]\nANAESTHETIST',
    'ACUTE MEDICAL UNIT\n[NAME VANG, MAI] DONE ON 18/03/2026',
    'HE WENT HOME TO [ADDRESS 8 DRUMBEG LOANEN].',
    'WE HOLD YOUR ADDRESS AS [ADDRESS 7 CNOC AN ÓIR, RAHOON].',
    'IT WAS MAILED TO [ADDRESS 62 CAMINO DEL]\n[ADDRESS ALAMO].',
    'BYLA JSEM DNES [ADDRESS NA VYSLUNI 1123].',
    'JE SAMA ([ADDRESS KONDRAC 58]).',
  ])('%j', expectRedaction);
});
