import { ANAESTHESIA } from './anaesthesia';
import { BEDSIDE } from './bedside';
import { CARDIAC_SURGERY } from './cardiacSurgery';
import { CARDIOLOGY } from './cardiology';
import { DERMATOLOGY } from './dermatology';
import { ENDOSCOPY } from './endoscopy';
import { GENERAL_SURGERY } from './generalSurgery';
import { GYNAECOLOGY } from './gynaecology';
import { MAXILLOFACIAL_SURGERY } from './maxillofacialSurgery';
import { MINOR_SURGERY } from './minorSurgery';
import { NEUROLOGY } from './neurology';
import { NEUROSURGERY } from './neurosurgery';
import { OPHTHALMOLOGY } from './ophthalmology';
import { ORTHOPAEDICS } from './orthopaedics';
import { OTOLARYNGOLOGY } from './otolaryngology';
import { PAEDIATRIC_SURGERY } from './paediatricSurgery';
import { PLASTIC_SURGERY } from './plasticSurgery';
import { PULMONOLOGY } from './pulmonology';
import { RADIOLOGY } from './radiology';
import { THORACIC_SURGERY } from './thoracicSurgery';
import { TRAUMA } from './trauma';
import { UROLOGY } from './urology';
import { VASCULAR_SURGERY } from './vascularSurgery';

/**
 * The tables are text, so that loading them at app launch costs nothing. A row has up to six
 * cells, and the items of a list are separated by semicolons:
 *
 *     English | Slovak | Czech | synonyms | abbreviations | extra keywords
 *
 * - An indented row is a variant of the row above it, and counts toward that row's milestones.
 * - A row with only the English name refers to a procedure that another row defines.
 * - `*` after the English name marks a procedure that is common in this table's field.
 * - `?` after an abbreviation marks one that also means something outside the catalog (`AT`).
 *   It serves search and never becomes a keyword. Collisions inside the catalog need no mark.
 * - Extra keywords identify the procedure without being its name. One that ends in `-` matches
 *   as a substring (`Lichtenstein-`), any other as whole words. One that also matches another
 *   procedure (`amputation`) only serves to recognize a milestone's name.
 */
export const PROCEDURE_TABLES = {
  generalSurgery: GENERAL_SURGERY,
  minorSurgery: MINOR_SURGERY,
  bedside: BEDSIDE,
  trauma: TRAUMA,
  orthopaedics: ORTHOPAEDICS,
  gynaecology: GYNAECOLOGY,
  urology: UROLOGY,
  anaesthesia: ANAESTHESIA,
  endoscopy: ENDOSCOPY,
  cardiology: CARDIOLOGY,
  otolaryngology: OTOLARYNGOLOGY,
  ophthalmology: OPHTHALMOLOGY,
  vascularSurgery: VASCULAR_SURGERY,
  neurosurgery: NEUROSURGERY,
  plasticSurgery: PLASTIC_SURGERY,
  thoracicSurgery: THORACIC_SURGERY,
  cardiacSurgery: CARDIAC_SURGERY,
  paediatricSurgery: PAEDIATRIC_SURGERY,
  maxillofacialSurgery: MAXILLOFACIAL_SURGERY,
  radiology: RADIOLOGY,
  pulmonology: PULMONOLOGY,
  dermatology: DERMATOLOGY,
  neurology: NEUROLOGY,
};

export type ProcedureTableName = keyof typeof PROCEDURE_TABLES;
