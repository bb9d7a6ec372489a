import type { Locale } from '@shared/profile';

/**
 * Whisper reads its prompt as the preceding transcript and follows its spelling. It keeps only the
 * last 224 tokens.
 *
 * Adjacent terms come from unrelated specialties, so that no real dictation contains a run of
 * them and `removeHallucinations` can recognize an echo of the prompt.
 */
export const VOCABULARY_PROMPTS: Record<Locale, string> = {
  sk:
    'Lekársky diktát. Pojmy: laparoskopická cholecystektómia, osteosyntéza, apendektómia, ' +
    'artroskopia, hernioplastika, tonzilektómia, cisársky rez, kolonoskopia, endoprotéza, ' +
    'apendicitída, kanylácia, cholecystolitiáza, intubácia, primár, asistencia, docent, ' +
    'diagnóza, operatér.',
  cs:
    'Lékařský diktát. Pojmy: laparoskopická cholecystektomie, osteosyntéza, apendektomie, ' +
    'artroskopie, hernioplastika, tonzilektomie, císařský řez, koloskopie, endoprotéza, ' +
    'apendicitida, kanylace, cholecystolitiáza, intubace, primář, asistence, docent, ' +
    'diagnóza, operatér.',
  en:
    'Medical dictation. Terms: laparoscopic cholecystectomy, osteosynthesis, appendectomy, ' +
    'arthroscopy, hernioplasty, tonsillectomy, caesarean section, colonoscopy, arthroplasty, ' +
    'appendicitis, cannulation, cholelithiasis, intubation, consultant, assistant, registrar, ' +
    'diagnosis, surgeon.',
};
