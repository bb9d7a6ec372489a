import { GYNAECOLOGY_TRUNK } from './gynaecologyTrunk';
import { ORTHOPAEDICS_TRUNK } from './orthopaedicsTrunk';
import { SURGERY_TRUNK } from './surgeryTrunk';
import type { MilestoneTemplate } from './types';
import { UROLOGY_TRUNK } from './urologyTrunk';

/** The rows and target counts come from each `source`. The keywords and roles do not. */
export const MILESTONE_TEMPLATES: readonly MilestoneTemplate[] = [
  SURGERY_TRUNK,
  ORTHOPAEDICS_TRUNK,
  GYNAECOLOGY_TRUNK,
  UROLOGY_TRUNK,
];
