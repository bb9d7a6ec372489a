import { OPERATION_LIST, REMOVAL_LIST } from '../keywords/exclusionLists';
import { OPERATOR_ROLES, citeDecree } from './czechTrunk';
import type { MilestoneTemplate } from './types';

export const UROLOGY_TRUNK: MilestoneTemplate = {
  id: 'cz_urology_trunk',
  names: {
    cs: 'Základní kmen urologický',
    sk: 'Český základný kmeň urologický',
    en: 'Czech basic trunk in urology',
  },
  ...citeDecree(18),
  specialtyIds: ['urology'],
  rows: [
    {
      id: 'cystoscopy',
      names: { cs: 'Cystoskopie', sk: 'Cystoskopia', en: 'Cystoscopy' },
      targetCount: 50,
      roles: OPERATOR_ROLES,
      procedureIds: ['cystoscopy'],
      keywordList: 'cysto',
    },
    {
      id: 'pyelography_stent',
      names: {
        cs: 'Ascendentní ureteropyelografie, stent',
        sk: 'Ascendentná ureteropyelografia, stent',
        en: 'Retrograde ureteropyelography, stent',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['retrograde_pyelography', 'ureteric_stent_insertion'],
      keywordList: `
        JJ; DJ; double J; ureteric stent-; ureteral stent-; ureterálního stent-;
        ureterálneho stent-; RPG`,
      exclusionList: `${REMOVAL_LIST}; JJ in situ; stent in situ`,
    },
    {
      id: 'epicystostomy',
      names: {
        cs: 'Punkční epicystostomie',
        sk: 'Punkčná epicystostómia',
        en: 'Percutaneous suprapubic cystostomy',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['suprapubic_catheter_insertion'],
      keywordList: 'epicystostom-; suprapubic catheter; SPC',
    },
    {
      id: 'prostate_biopsy',
      names: {
        cs: 'Punkční biopsie prostaty (pod ultrasonografickou kontrolou)',
        sk: 'Punkčná biopsia prostaty (pod ultrasonografickou kontrolou)',
        en: 'Needle biopsy of the prostate (ultrasound-guided)',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['prostate_biopsy'],
    },
    {
      id: 'nephrostomy',
      names: {
        cs: 'Perkutánní nefrostomie',
        sk: 'Perkutánna nefrostómia',
        en: 'Percutaneous nephrostomy',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['percutaneous_nephrostomy'],
      keywordList: 'nefrostom-; nephrostomy; nephrostomies',
    },
    {
      id: 'ureteroscopy',
      names: { cs: 'Ureteroskopie', sk: 'Ureteroskopia', en: 'Ureteroscopy' },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['ureteroscopy'],
    },
    {
      id: 'transurethral_bladder',
      names: {
        cs: 'Transuretrální operace močového měchýře',
        sk: 'Transuretrálne operácie močového mechúra',
        en: 'Transurethral bladder surgery',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['transurethral_resection_of_bladder_tumour', 'cystolitholapaxy'],
      keywordList: `
        TUR měchýře; TUR mechúra; TUR močového; TUR tumoru moč-; TUR tumoru měch-;
        transurethral resection of bladder; reTURB; reTURBT`,
    },
    {
      id: 'external_genitalia',
      names: {
        cs: 'Operace na zevním genitálu (operace hydrokély, spermatokély, fimózy, frenula, varikokély, operace kondylomat apod.)',
        sk: 'Operácie na vonkajšom genitáli (operácia hydrokély, spermatokély, fimózy, frenula, varikokély, kondylómov a pod.)',
        en: 'Surgery of the external genitalia (hydrocele, spermatocele, phimosis, frenulum, varicocele, genital warts and similar)',
      },
      targetCount: 20,
      roles: OPERATOR_ROLES,
      procedureIds: [
        'circumcision',
        'penile_frenuloplasty',
        'hydrocele_repair',
        'varicocelectomy',
        'spermatocelectomy',
        'epididymectomy',
        'orchidectomy',
        'orchidopexy',
        'scrotal_exploration',
        'vasectomy',
        'penectomy',
        'genital_wart_removal',
      ],
      keywordList: `
        fimózy; fimózu; phimosis; plastika frenula; prepucioplastik-; preputioplast-; dorsal slit;
        dorzální discize; dorzálna discízia; operace spermatokély; operácia spermatokély;
        operace kondylomat; excize kondylomat; frenuloplastik-`,
      exclusionList: `${OPERATION_LIST}; jazyk; rtu; pery`,
    },
  ],
};
