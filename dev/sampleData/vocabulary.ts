import type { Locale } from '@shared/profile';

interface Vocabulary {
  staffTitle: string;
  sides: string[];
  /** Approach and circumstances, as appended to a procedure's name. */
  qualifiers: string[];
  theatres: string[];
  /** Where short procedures take place. */
  treatmentRooms: string[];
  notes: string[];
}

export const STAFF_SURNAMES = [
  'Novák',
  'Horváthová',
  'Svoboda',
  'Kováč',
  'Dvořáková',
  'Baláž',
  'Černý',
  'Šimková',
];

export const VOCABULARY: Record<Locale, Vocabulary> = {
  en: {
    staffTitle: 'Dr',
    sides: ['left', 'right'],
    qualifiers: [
      'elective',
      'emergency',
      'day case',
      'with drain',
      'with lavage',
      'with histology',
      'under general anaesthetic',
      'standard approach',
      'extended approach',
      'redo',
    ],
    theatres: ['Theatre 1', 'Theatre 2', 'Theatre 3', 'Emergency theatre'],
    treatmentRooms: ['Emergency department', 'Procedure room', 'Surgical ward'],
    notes: [
      'Uneventful. Minimal blood loss.',
      'Difficult exposure; took longer than planned.',
      'Feedback: good tissue handling, keep working on economy of movement.',
      'Went through the steps with my supervisor beforehand.',
      'On call. Present at the next department meeting.',
    ],
  },
  sk: {
    staffTitle: 'MUDr.',
    sides: ['vľavo', 'vpravo', 'l. sin.', 'l. dx.'],
    qualifiers: [
      'plánovane',
      'akútne',
      'jednodňová chirurgia',
      's drénom',
      's lavážou',
      's histológiou',
      'v CA',
      'štandardný prístup',
      'rozšírený prístup',
      'reoperácia',
    ],
    theatres: ['Operačná sála 1', 'Operačná sála 2', 'Operačná sála 3', 'Urgentná sála'],
    treatmentRooms: ['Urgentný príjem', 'Zákroková miestnosť', 'Chirurgické oddelenie'],
    notes: [
      'Bez komplikácií, minimálne krvné straty.',
      'Neprehľadný terén, výkon trval dlhšie.',
      'Spätná väzba: šetrná preparácia, precvičiť uzlenie.',
      'Postup vopred prebratý so školiteľom.',
      'V službe. Pripraviť na seminár.',
    ],
  },
  cs: {
    staffTitle: 'MUDr.',
    sides: ['vlevo', 'vpravo', 'l. sin.', 'l. dx.'],
    qualifiers: [
      'plánovaně',
      'akutně',
      'jednodenní chirurgie',
      's drénem',
      's laváží',
      's histologií',
      'v CA',
      'standardní přístup',
      'rozšířený přístup',
      'reoperace',
    ],
    theatres: ['Operační sál 1', 'Operační sál 2', 'Operační sál 3', 'Akutní sál'],
    treatmentRooms: ['Urgentní příjem', 'Zákrokový sálek', 'Chirurgické oddělení'],
    notes: [
      'Bez komplikací, minimální krevní ztráta.',
      'Nepřehledný terén, výkon trval déle.',
      'Zpětná vazba: šetrná preparace, procvičit uzlení.',
      'Postup předem probrán se školitelem.',
      'Ve službě. Připravit na seminář.',
    ],
  },
};
