import { EXAMINATION_LIST, FAILURE_LIST, OPERATION_LIST } from '../keywords/exclusionLists';
import { OPERATOR_ROLES, citeDecree } from './czechTrunk';
import type { MilestoneTemplate } from './types';

export const GYNAECOLOGY_TRUNK: MilestoneTemplate = {
  id: 'cz_gynaecology_trunk',
  names: {
    cs: 'Základní kmen gynekologicko-porodnický',
    sk: 'Český základný kmeň gynekologicko-pôrodnícky',
    en: 'Czech basic trunk in gynaecology and obstetrics',
  },
  ...citeDecree(3),
  specialtyIds: ['gynaecology_obstetrics'],
  rows: [
    {
      id: 'spontaneous_delivery',
      names: {
        cs: 'Vedení spontánního vaginálního porodu a ošetření porodního poranění (samostatně)',
        sk: 'Vedenie spontánneho vaginálneho pôrodu a ošetrenie pôrodného poranenia (samostatne)',
        en: 'Spontaneous vaginal delivery and repair of birth injury (independently)',
      },
      targetCount: 80,
      roles: OPERATOR_ROLES,
      procedureIds: ['spontaneous_vaginal_delivery'],
      keywordList: 'porod spontánní; pôrod spontánny; spont. porod; spontaneous vaginal birth',
    },
    {
      id: 'caesarean_section',
      names: { cs: 'Císařský řez', sk: 'Cisársky rez', en: 'Caesarean section' },
      targetCount: 20,
      roles: OPERATOR_ROLES,
      procedureIds: ['caesarean_section'],
      keywordList: `
        caesarean; cesarean; EMCS; ELCS; EmLSCS; ElLSCS; akutní s.c.; akútny s.c.; plánovaný s.c.;
        porod s.c.; per s.c.`,
    },
    {
      id: 'postpartum_exploration',
      names: {
        cs: 'Manuální nebo instrumentální revize dutiny děložní po porodu',
        sk: 'Manuálna alebo inštrumentálna revízia dutiny maternice po pôrode',
        en: 'Manual or instrumental exploration of the uterus after delivery',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['postpartum_uterine_exploration', 'manual_removal_of_placenta'],
      keywordList: `
        revize dělohy po porodu; revízia maternice po pôrode; kyretáž po porodu;
        kyretáž po pôrode; manuální lýz-; manuálna lýz-`,
      exclusionList: FAILURE_LIST,
    },
    {
      id: 'gynaecological_ultrasound',
      names: {
        cs: 'Gynekologická ultrazvuková vyšetření',
        sk: 'Gynekologické ultrazvukové vyšetrenia',
        en: 'Gynaecological ultrasound examinations',
      },
      targetCount: 150,
      roles: OPERATOR_ROLES,
      procedureIds: ['gynaecological_ultrasound'],
      keywordList: `
        gynekologická ultrazvuk-; gyn. UZ; gyn. USG; UZ malé pánve; USG malej panvy;
        pelvic ultrasound; transvaginální UZ; transvaginálne USG; vaginální UZ-; vaginálne USG-;
        TVS; transvaginal scan; TV USG; TV UZ; TV scan`,
      exclusionList: FAILURE_LIST,
    },
    {
      id: 'obstetric_ultrasound',
      names: {
        cs: 'Porodnická ultrazvuková vyšetření',
        sk: 'Pôrodnícke ultrazvukové vyšetrenia',
        en: 'Obstetric ultrasound examinations',
      },
      targetCount: 100,
      roles: OPERATOR_ROLES,
      procedureIds: ['obstetric_ultrasound'],
      keywordList: `
        porodnická ultrazvuk-; ultrazvuk plodu; ultrazvuk v těhotenství; ultrazvuk v tehotenstve;
        UZ v graviditě; USG v gravidite; UZ biometrie; growth scan; dating scan; UZ screening;
        USG skríning; USG biometria; nuchal scan; viability scan`,
      exclusionList: FAILURE_LIST,
    },
    {
      id: 'hysteroscopy_curettage',
      names: {
        cs: 'Hysteroskopie nebo kyretáž hrdla a těla děložního',
        sk: 'Hysteroskopia alebo kyretáž krčka a tela maternice',
        en: 'Hysteroscopy or curettage of the cervix and uterine body',
      },
      targetCount: 25,
      roles: OPERATOR_ROLES,
      procedureIds: ['hysteroscopy', 'dilatation_and_curettage'],
      keywordList: 'kyretáž hrdla; kyretáž krčka; diagnostická kyretáž; fractional curettage',
    },
    {
      id: 'first_trimester_evacuation',
      names: {
        cs: 'Instrumentální revize dutiny děložní nebo interrupce v prvním trimestru technikou dilatace – kyretáž (vakutáž)',
        sk: 'Inštrumentálna revízia dutiny maternice alebo interrupcia v prvom trimestri technikou dilatácia – kyretáž (vákuová aspirácia)',
        en: 'Uterine evacuation or first-trimester termination by dilatation and curettage (vacuum aspiration)',
      },
      targetCount: 15,
      roles: OPERATOR_ROLES,
      procedureIds: ['surgical_management_of_miscarriage', 'surgical_termination_of_pregnancy'],
      keywordList: `
        vakutáž-; vakuumaspirac-; vakuová aspirac-; vacuum aspiration; suction curettage; MVA;
        RCUI pro missed; RCUI pre missed; RCUI pro abort-; RCUI pre abort-`,
      exclusionList: `
        farmakologická; farmakologické UPT; farmakologické UUT; farmakologické umělé;
        medikamentózna; medikamentózní interrupce; ${FAILURE_LIST}; ${EXAMINATION_LIST}`,
    },
    {
      id: 'adnexal_laparoscopy',
      names: {
        cs: 'Laparoskopie s výkony na adnexech',
        sk: 'Laparoskopia s výkonmi na adnexách',
        en: 'Laparoscopy with adnexal surgery',
      },
      targetCount: 15,
      roles: OPERATOR_ROLES,
      procedureIds: [
        'laparoscopic_salpingectomy',
        'laparoscopic_salpingo_oophorectomy',
        'laparoscopic_sterilisation',
      ],
      keywordList: `
        laparoskopická salping-; laparoskopická ovar-; laparoskopická cystektom-;
        laparoskopická enukleace cyst-; laparoskopická enukleácia cyst-;
        laparoskopická exstirpace ovar-; laparoskopie, adnexektomie; laparoskopia, adnexektómia;
        laparoskopie, salpingektomie; laparoskopia, salpingektómia; LSK adnex-; LSK salping-;
        LSK ovar-; LSK cystektom-; LSK steriliz-; LSK enukleace cyst-; LSK enukleácia cyst-;
        laparoscopic ovar-; laparoscopic oophor-; laparoscopic salping-; laparoscopic adnex-;
        laparoscopic tubal; laparoscopic left salping-; laparoscopic right salping-;
        laparoscopic bilateral salping-; laparoscopic left ovar-; laparoscopic right ovar-;
        laparoscopic BSO; LSK, adnex-; LSK, salping-; LSK, ovar-; LSK, steriliz-;
        LSK, enukleace cyst-; LSK, enukleácia cyst-; lap BSO; lap USO; lap salping-; lap ovar-;
        lap oophor-; lap sterili-; lap L salping-; lap R salping-; lap left salping-;
        lap right salping-; lap bilateral salping-; laparoscopy + salping-;
        laparoscopy + left salping-; laparoscopy + right salping-; laparoscopy and salping-;
        laparoscopy and left salping-; laparoscopy and right salping-`,
      exclusionList: OPERATION_LIST,
    },
    {
      id: 'operative_delivery',
      names: {
        cs: 'Nekomplikované vaginální porodnické extrakční operace',
        sk: 'Nekomplikované vaginálne pôrodnícke extrakčné operácie',
        en: 'Uncomplicated operative vaginal deliveries',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['operative_vaginal_delivery'],
      keywordList: 'forceps; Kiwi',
      exclusionList: 'polyp forceps; sponge forceps; biopsy forceps; ovum forceps',
    },
  ],
};
