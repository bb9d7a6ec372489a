/** Per template, rows of `row id | target count | role | must count | must not count`. */
export const TEMPLATE_EXAMPLES = {
  cz_surgery_trunk: `
wounds | 30 | operator | Sutura tržné rány čela; Ošetrenie rany predkolenia; Suture of scalp laceration | Převaz rány; Sutura menisku; Transplantace kůže
hand | 5 | operator | Incize panaritia; Sutura rány II. prstu pravé ruky; Carpal tunnel release | Amputace prstu nohy; Hand-assisted colectomy
central_venous_catheter | 5 | operator | CŽK v. subclavia; Zavedenie CVK; Right IJ central line | PŽK; Zavedení močového katétru; Arterial line
chest_drainage | 5 | operator | Hrudní drenáž vlevo; Drenáž hrudníku; Pleurálna punkcia; Chest drain | Punkce ascitu; Drenáž abscesu; Chest wall resection
superficial_lesions | 10 | operator | Incize furunklu; Exstirpácia lipómu chrbta; I&D of abscess | Excize melanomu; CT drenáž jaterního abscesu
hernia | 25 | operator | Plastika dle Lichtensteina; TAPP l. dx.; Operace uskřinuté kýly; Plastika pupočnej prietrže | TEP kyčle; Exstirpace hernie disku; Ankylóza
appendectomy | 25 | operator | APPE; Laparoskopická apendektómia; Open appendicectomy | Left atrial appendage occlusion; Adnexektomie
varicose_veins | 10 | operator | Operace varixů PDK; Krosektómia a stripping VSM; EVLA | Ligace jícnových varixů; Operace varikokély
laparoscopy | 10 | operator | LCHE; Laparoskopická resekce sigmatu; Laparoscopic fundoplication | Explorativní laparotomie; Artroskopie; CHE
amputation | 10 | operator | Amputace II. prstu PDK; Amputácia v stehne; Below knee amputation | Amputace rekta; Amputace penisu
anus | 20 | operator | Anoskopie; Incize perianálního abscesu; Barronova ligatura; Hemorrhoidectomy | Koloskopie; Analgosedace; Resekce rekta
pilonidal_sinus | 5 | operator | Excize sinus pilonidalis; Karydakis flap | Sinus lift; Endoscopic sinus surgery
joint_injuries | 30 | operator | Ošetření distorze hlezna; Repozícia luxácie ramena; Ankle sprain strapping | Artroskopie kolene; Osteosyntéza hlezna
tendon | 3 | operator | Sutura šlachy extenzoru; Sutúra Achillovej šľachy; Flexor tendon repair | Tenotomie; Sutura rány
conservative_fractures | 20 | operator | Repozice zlomeniny radia, sádra; Sadrová fixácia; Closed reduction of fracture | Otevřená repozice zlomeniny a osteosyntéza; ORIF ankle
stomach_bowel | 5 | operator | Sutura perforovaného vředu; Axiálna kolostómia; Right hemicolectomy | Gastroskopie; Tracheostomie; Ureteroileostomie; PEG
breast | 5 | operator | Drenáž abscesu prsu; Exstirpácia fibroadenómu; Excision of breast lump | Amputace prstu; Incize abscesu prstu; Breast augmentation
regional_anaesthesia | 10 | operator | Svodná anestezie dle Obersta; Axilárny blok; Digital nerve block | Celková anestezie; Bloková krční disekce
joint_aspiration | 5 | operator | Punkce levého kolena; Punkcia kĺbu; Arthrocentesis | Lumbální punkce; Pleurální punkce
assist_cavity_injuries | 3 | assistant | Splenektomie pro rupturu sleziny; Sutúra pečene; Damage control laparotomy | Elektivní splenektomie; Explorativní laparotomie pro ileus
assist_limb_injuries | 20 | assistant | Osteosyntéza hlezna; PFN; Aplikace zevního fixatéru; ORIF | Extrakce osteosyntetického materiálu; TEP kolena; Sádrová fixace
assist_neck | 3 | assistant | Tracheostomie; Totálna tyreoidektómia; Hemithyroidectomy | Paratyreoidektomie; Tracheální intubace`,
  cz_orthopaedics_trunk: `
wounds | 50 | operator | Sutura rány; Ošetrenie reznej rany; Laceration repair | Převaz rány; Sutura šlachy
joint_injuries | 50 | operator | Repozice luxace lokte; Naloženie ortézy; Shoulder reduction | Stabilizace ramene; Breast reduction
conservative_fractures | 50 | operator | Zavřená repozice zlomeniny; Skeletálna trakcia; Plaster cast | Krvavá repozice zlomeniny; Zevní fixace
assist_reconstructive_arthroscopy | 10 | assistant | ASK, plastika LCA; Sutúra menisku; Arthroscopic Bankart repair | Diagnostická artroskopie; Artroskopická meniskektomie
assist_minor_operations | 100 | assistant | Operace lupavého prstu; Extrakcia kovov; Hallux valgus correction | TEP kyčle; Osteosyntéza femuru
assist_major_operations | 20 | assistant | TEP pravé kyčle; Extrakcia endoprotézy; High tibial osteotomy | Hernioplastika TEP; Osteotomie metatarzu; Extrakce kovů
assist_fixation | 40 | assistant | OS distálního radia; Vonkajšia fixácia; Tibial nailing | Extrakce OS materiálu; Sádrová fixace; Plastika LCP
minor_operations | 20 | operator | Dekomprese karpálního tunelu; Operácia epikondylitídy; Plate removal | TEP kolena; Plate fixation
fixation | 10 | operator | Dlahová osteosyntéza; DHS; K-wire fixation | Extrakce osteosyntetického materiálu; Nail avulsion
arthroscopy | 5 | operator | ASK kolena; Artroskopická meniskektómia; Shoulder arthroscopy | Artrodéza; Laryngeální maska`,
  cz_gynaecology_trunk: `
spontaneous_delivery | 80 | operator | Spontánní porod záhlavím; Vedenie spontánneho pôrodu; SVD | Klešťový porod; Porod císařským řezem; Spontánní potrat; Operative vaginal delivery
caesarean_section | 20 | operator | Akutní SC; Porod císařským řezem; Sectio caesarea; Cesarean section | Neck dissection; Hysteroscopy; Vaginální porod po císařském řezu
postpartum_exploration | 10 | operator | Manuální revize dutiny děložní; RCUI po pôrode; Manual removal of placenta | RCUI po potratu; Revize dutiny břišní
gynaecological_ultrasound | 150 | operator | Gynekologický UZ; USG malej panvy; Transvaginal ultrasound | Porodnický ultrazvuk; UZ břicha
obstetric_ultrasound | 100 | operator | UZ biometrie plodu; Pôrodnícke USG; Growth scan | Gynekologický ultrazvuk; Zevní obrat plodu
hysteroscopy_curettage | 25 | operator | HSK; Frakcionovaná kyretáž; D&C | Hysterektomie; Kyretáž kožní léze
first_trimester_evacuation | 15 | operator | Miniinterrupce; UPT; RCUI pre missed abortion; ERPC | Revize dutiny děložní po porodu; Vakuumextrakce; ERCP
adnexal_laparoscopy | 15 | operator | LSK adnexektomie; Laparoskopická salpingektómia; Laparoscopic ovarian cystectomy | Laparoskopická cholecystektomie; Diagnostická laparoskopie; Open salpingectomy
operative_delivery | 5 | operator | VEX; Kliešťový pôrod; Ventouse | Spontánní porod; Vacuum aspiration; Extrakce zubu`,
  cz_urology_trunk: `
cystoscopy | 50 | operator | Flexibilní cystoskopie; Uretrocystoskopia; Cystourethroscopy | Cystektomie; Ureteroskopie
pyelography_stent | 10 | operator | Ascendentní pyelografie; Zavedenie JJ stentu; Ureteral stent placement | Extrakce JJ stentu; Coronary stenting
epicystostomy | 5 | operator | Punkční epicystostomie; Suprapubic catheter insertion | Výměna epicystostomie; Perkutánní cholecystostomie
prostate_biopsy | 10 | operator | Fúzní biopsie prostaty; TRUS biopsy | TURP; Biopsie ledviny
nephrostomy | 5 | operator | Punkční nefrostomie vlevo; Percutaneous nephrostomy | Výměna nefrostomie; PCNL; Nefrektomie
ureteroscopy | 10 | operator | URS l. sin.; Ureterorenoskopia; Flexible ureteroscopy | Uretroskopie; Bursectomy
transurethral_bladder | 10 | operator | TURBT; TUR tumoru močového měchýře; Cystolitotripsia | TURP; Transuretrální resekce prostaty; Turbinoplasty
external_genitalia | 20 | operator | Cirkumcize; Operácia hydrokély; Plastika frenula; Varicocelectomy | Operace varixů; Lingual frenuloplasty`,
};
