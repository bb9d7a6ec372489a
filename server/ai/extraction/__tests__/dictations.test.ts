import { describe, expect, it } from 'vitest';
import { extractValues } from './extractValues';

/** `$` in `template` stands for each key of `expectedByPhrase`. */
function describeField(field, template, expectedByPhrase) {
  describe(`${field} in "${template}"`, () => {
    it.each(Object.entries(expectedByPhrase))('%j gives %j', (phrase, value) => {
      const expected = { [field]: value };
      expect(extractValues('voice', template.replace('$', phrase), expected)).toEqual(expected);
    });
  });
}

describeField('durationMin', 'apendektómia $', {
  'štyridsaťpäť minút': 45,
  'pětatřicet minut': 35,
  'sto dvadsať minút': 120,
  'hodinu a pol': 90,
  'tři čtvrtě hodiny': 45,
  'dve a pol hodiny': 150,
  'hodinu dvacet': 80,
  'asi polhodinku': 30,
  'začali sme o pol tretej a skončili o štvrť na päť': 105,
  'od 23:30 do pol jednej': 60,
  'štyridsať, nie, päťdesiat minút': 50,
  'turniket 40 minút': undefined,
  'od 8:00 do 9:00 trvalo to dve hodiny': undefined,
});

describeField('durationMin', 'appendectomy, $', {
  'an hour and a quarter': 75,
  'a hundred and ten minutes': 110,
  'from ten to eleven': 60,
  'from half past eleven until ten to one': 80,
  'thirty minutes, actually make that forty': 40,
  'six hours of pain': undefined,
});

describeField('date', '$ apendektómia', {
  dnes: '2026-03-18',
  predvčerom: '2026-03-16',
  'v piatok': '2026-03-13',
  'minulú stredu': '2026-03-11',
  'minulý týždeň v utorok': '2026-03-10',
  'pred tromi dňami': '2026-03-15',
  'dvadsiateho tretieho februára': '2026-02-23',
  'tridsiateho decembra': '2025-12-30',
  'patnáctého ledna dva tisíce dvacet čtyři': '2024-01-15',
  'dnes teda vlastne včera': '2026-03-17',
  'tretieho, pardon, štvrtého marca': '2026-03-04',
  'dvadsiateho marca': undefined,
});

describeField('date', 'appendectomy $', {
  'last night': '2026-03-17',
  'on the twenty-first of February': '2026-02-21',
  'March 3rd twenty twenty-five': '2025-03-03',
  'on the 14th': '2026-03-14',
  'today, admitted yesterday': '2026-03-18',
  'a few days ago': undefined,
});

describeField('role', 'apendektómia $', {
  'operoval som': 'operator',
  'asistovala jsem': 'assist',
  'robil som prvú asistenciu': 'first_assist',
  'ja som sa len pozeral': 'observer',
  'asistoval mi doktor Malý': 'operator',
  'operoval som teda nie asistoval': 'assist',
  'operoval primár Vlk asistoval doktor Malý': undefined,
  'robili sme to hodinu': undefined,
});

describeField('role', 'appendectomy, $', {
  'I observed': 'observer',
  'I was first assistant': 'first_assist',
  'I was assisted by Dr Lee': 'operator',
  'I did it with the consultant watching': 'operator',
  'Dr Lee assisted': undefined,
  'Dr Lee operating me assisting': 'assist',
  'surgeon me first assistant Dr Lee': 'operator',
});

describeField('operator', 'apendektómia $', {
  'asistoval som doktorovi Hrončekovi': 'Hronček',
  'asistoval som kováčovi': 'Kováč',
  'robila to Kráľová, ja som pozeral': 'Kráľová',
  'asistoval som primárke Tichej': 'Tichá',
  'asistoval jsem docentu Svobodovi': 'Svoboda',
  'operováno doktorem Němečkem': 'Němeček',
  'asistoval som profesorovi Novotnému': 'Novotný',
  'operoval doktor Horák, pardon, doktor Šimek': 'Šimek',
  'operoval som pod dohľadom docenta Mikuša': undefined,
});

describeField('procedure', '$', {
  'robil som apendektómiu': 'Apendektómia',
  'asistoval som pri totálnej endoprotéze pravého kolena': 'Totálna endoprotéza pravého kolena',
  'byla jsem u císařského řezu': 'Císařský řez',
  'asistoval jsem u laparoskopické resekce sigmatu': 'Laparoskopická resekce sigmatu',
  'robila som faryngoplastiku a uvulektómiu': 'Faryngoplastika a uvulektómia',
  'I did a sialendoscopy': 'Sialendoscopy',
  'today total knee replacement osteoarthritis': 'Total knee replacement',
  'artroskopia pravého, pardon, ľavého kolena': 'Artroskopia ľavého kolena',
  'pacient po apendektómii dnes hernioplastika': 'Hernioplastika',
  'Sutured a scalp laceration tonight': 'Suturing of scalp laceration',
  'It was meant to be a lap chole but we converted to open': 'Lap chole, converted to open',
  'Zajtra mám robiť cholecystektómiu': undefined,
  'The cholecystectomy was cancelled': undefined,
  "Mrs [NAME]'s laparoscopic fundoplication": 'Laparoscopic fundoplication',
  'Today Quentin Marsh thyroidectomy': 'Thyroidectomy',
  'dnes pani brezinová apendektómia': 'Apendektómia',
});

describeField('diagnosis', '$', {
  'robil som apendektómiu pre akútnu apendicitídu': 'Akútna apendicitída',
  'dělal jsem obřízku kvůli fimóze': 'Fimóza',
  'I did a myomectomy for symptomatic fibroids': 'Symptomatic fibroids',
  'koloskopie s polypektomií polyp tračníku deset minut': 'Polyp tračníku',
  'procedure hemicolectomy period diagnosis um caecal cancer period': 'Caecal cancer',
  'robil som apendektómiu bez krvácania': undefined,
  'I did a thyroidectomy and checked for bleeding': undefined,
});
