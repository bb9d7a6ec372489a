import type { CaptureKind, StructuredDraft } from '@shared/draft';
import type { Locale } from '@shared/profile';

export const SAMPLE_TRANSCRIPTS: Record<Locale, string> = {
  sk: 'Dnes som robil laparoskopickú apendektómiu pre akútnu apendicitídu. Operoval som ja, trvalo to 45 minút.',
  cs: 'Dnes jsem dělala laparoskopickou apendektomii pro akutní apendicitidu. Operovala jsem já, trvalo to 45 minut.',
  en: 'Today I performed a laparoscopic appendectomy for acute appendicitis. It took 45 minutes.',
};

export const FIXED_DRAFTS: Record<CaptureKind, StructuredDraft> = {
  scan: {
    date: '2024-05-02',
    procedure: 'Appendectomy',
    operator: 'Novak',
    durationMin: 45,
    // The diagnosis is below the threshold, so that Review shows a flagged field.
    confidence: { date: 0.9, procedure: 0.95, diagnosis: 0.4, operator: 0.85, durationMin: 0.8 },
  },
  voice: {
    date: '2024-05-03',
    procedure: 'Laparoscopic cholecystectomy',
    diagnosis: 'Cholelithiasis',
    operator: 'Novak',
    durationMin: 70,
    role: 'first_assist',
    confidence: {
      date: 0.9,
      procedure: 0.95,
      diagnosis: 0.85,
      operator: 0.8,
      durationMin: 0.8,
      role: 0.9,
    },
  },
};
