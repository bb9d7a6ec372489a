import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

describe('a patient named aloud', () => {
  it.each([
    'dnes som pani [NAME brezinovej] robila cholecystektómiu s doktorom kováčom',
    'pacient [NAME jozef krupa] apendektómia štyridsať minút',
    'pacient [NAME novák] slabinová prietrž',
    'včera som operoval [NAME Jozefa Krupu] pre ileus',
    'u pana [NAME vejvody] jsem asistoval primáři vlkovi',
    'Pacientka [NAME Brezinová] TEP kolena, operoval Kováč.',
    'Pacient [NAME Brezina], Lichtenstein vpravo, 45 minút.',
    'rodné číslo [ID 550312 lomeno 6148] apendektómia',
    'obřízka malej [NAME kuba vejvoda] šest let',
    'dneska [NAME marie kubelková] císařský řez',
    'pacientka sa volá [NAME Zlata Brezinová] ročník [DOB 1958] dve hodiny',
    'rodné číslo [ID päť päť nula tri dvanásť lomeno šesť jeden štyri osem] dve hodiny',
    'narozená [DOB čtvrtého července devatenáct set devadesát dva] výkon trval hodinu',
    'patient [NAME john okafor] date of birth the [DOB fourth of july nineteen fifty] lap chole',
    'did a hernia repair on mr [NAME okafor] with mr reed supervising',
    'lap chole for mrs [NAME ellison] surgeon was miss price',
    'a lady called [NAME Blessing Okafor] hospital number is [ID 66 20 41] 45 minutes',
    'Mr. [NAME Okafor], 54, inguinal hernia, I assisted Mr. Reed.',
    "did mrs [NAME ellison]'s hip this morning",
  ])('%j', expectRedaction);
});

describe('speech that stays', () => {
  it.each([
    'pacientka mala akútnu apendicitídu operovala pani doktorka malá',
    'pacient slabinová prietrž vpravo',
    'starší pán tříselná kýla operoval pan primář vlk',
    'u pani žlčníkové kamene robila som cholecystektómiu',
    'pacientovi zavedená centrálna žila',
    'asistoval som Petrovi Kováčovi pri hemikolektómii',
    'assisted mr reed 45 year old man with appendicitis',
    'first assist to mr dawson no sorry mr rahman two hours',
    'miss price took me through a lap chole',
    'frank pus in the douglas pouch helen price assisted',
    'stage T2 N0 Mx transitional cell carcinoma',
    "I held the camera for Mr Osei's fundoplication",
    'mr reed and i did a hartmanns',
    'baby born at 10:42 caesarean took forty minutes',
    'dieťa narodené o štvrť na päť sekcia trvala hodinu',
  ])('%j', expectRedaction);
});
