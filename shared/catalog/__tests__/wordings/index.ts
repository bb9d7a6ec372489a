import { GYNAECOLOGY_WORDINGS } from './gynaecology';
import { ORTHOPAEDICS_WORDINGS } from './orthopaedics';
import { SURGERY_WORDINGS } from './surgery';
import { UROLOGY_WORDINGS } from './urology';

// Synthetic, model-labelled procedure texts. Under `# row id`, those after `+` must count toward the
// row and those after `-` must not.
const TABLES = {
  cz_surgery_trunk: SURGERY_WORDINGS,
  cz_orthopaedics_trunk: ORTHOPAEDICS_WORDINGS,
  cz_gynaecology_trunk: GYNAECOLOGY_WORDINGS,
  cz_urology_trunk: UROLOGY_WORDINGS,
};

export const ROW_WORDINGS = Object.entries(TABLES).flatMap(([templateId, table]) =>
  table
    .split('\n# ')
    .slice(1)
    .map((section) => {
      const [rowId, ...lines] = section.trim().split('\n');
      const wordings = lines.flatMap((line) =>
        line
          .slice(2)
          .split(' | ')
          .map((procedure) => ({ procedure, shouldCount: line.startsWith('+') })),
      );
      return { templateId, rowId, wordings };
    }),
);
