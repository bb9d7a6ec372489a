export const GENERAL_SURGERY = `
Appendectomy* | Apendektómia | Apendektomie | Appendicectomy; Appendektomie; Appendectomia; Apendectomia | APPE; APE?
  Laparoscopic appendectomy | Laparoskopická apendektómia | Laparoskopická apendektomie | Laparoscopic appendicectomy; Laparoskopická appendektomie; Appendectomia laparoscopica; Apendektomie laparoskopicky; Apendektómia laparoskopicky; Lap appendectomy | LAPPE; LSK APPE; laparoskopická APPE; lap appy
  Open appendectomy | Klasická apendektómia | Klasická apendektomie | Open appendicectomy; Otvorená apendektómia; Otevřená apendektomie | klasická APPE
Cholecystectomy* | Cholecystektómia | Cholecystektomie | Cholecystectomia; Odstránenie žlčníka; Odstranění žlučníku | CHE; CHCE
  Laparoscopic cholecystectomy* | Laparoskopická cholecystektómia | Laparoskopická cholecystektomie | Cholecystectomia laparoscopica; Cholecystektomie laparoskopicky; Cholecystektómia laparoskopicky; Lap cholecystectomy | LCHE; LCHCE; LSK CHE; laparoskopická CHE; laparoskopická CHCE; lap chole
  Open cholecystectomy | Klasická cholecystektómia | Klasická cholecystektomie | Otvorená cholecystektómia; Otevřená cholecystektomie
Hernia repair* | Hernioplastika | Hernioplastika | Hernioplasty; Herniorrhaphy; Plastica herniae; Plastika kýly; Operace kýly; Plastika prietrže | | kýla; kýly; kýle; kýlu; prietrž-; herniorafi-; hernia; herniae; hernie; plastika hernie; operácia hernie
  Inguinal hernia repair* | Plastika inguinálnej hernie | Plastika tříselné kýly | Inguinal hernioplasty; Inguinálna hernioplastika; Inguinální hernioplastika; Hernioplastica inguinalis; Plastika slabinovej prietrže | | inguinal herni-; tříselné kýl-; tříselná kýl-; inguinální herni-; inguinálnej herni-; herniae inguinalis
    Lichtenstein hernia repair | Hernioplastika podľa Lichtensteina | Plastika tříselné kýly dle Lichtensteina | | | Lichtenstein-
    TAPP hernia repair | Laparoskopická hernioplastika TAPP | Laparoskopická plastika tříselné kýly TAPP | Transabdominal preperitoneal repair | TAPP
    TEP hernia repair | Hernioplastika TEP | Plastika tříselné kýly TEP | Totally extraperitoneal repair | TEP
    Shouldice hernia repair | Hernioplastika podľa Shouldicea | Plastika tříselné kýly dle Shouldice | | | Shouldic-
    Inguinal herniotomy
  Femoral hernia repair | Plastika femorálnej hernie | Plastika stehenní kýly | Hernioplastica femoralis | | femoral herni-; femorální herni-
  Umbilical hernia repair | Plastika umbilikálnej hernie | Plastika pupeční kýly | Hernioplastica umbilicalis; Plastika pupočnej prietrže | | umbilical herni-; umbilikální herni-; umbilikálnej herni-; pupeční kýl-
  Incisional hernia repair | Plastika hernie v jazve | Plastika kýly v jizvě | | | incisional herni-; hernie v jazve; hernie v jizvě; kýly v jizvě
  Ventral hernia repair | Plastika ventrálnej hernie | Plastika ventrální kýly | | | ventral herni-; ventrální herni-
  Epigastric hernia repair | Plastika epigastrickej hernie | Plastika epigastrické kýly
  IPOM hernia repair | Hernioplastika IPOM | Plastika kýly IPOM | | IPOM
  Hiatal hernia repair | Hiatoplastika | Hiátoplastika | Hiatus hernia repair; Plastika hiátové kýly
Wound suture*
Abscess incision and drainage*
Excision of skin lesion*
Wound debridement* | Débridement rany | Débridement rány | Debridement of wound; Excize rány; Excízia rany
Necrectomy | Nekrektómia | Nekrektomie | Necrosectomy
Wound exploration | Revízia rany | Revize rány
Negative pressure wound therapy | Podtlaková terapia rany | Podtlaková terapie rány | | NPWT; VAC
Chest drain insertion*
Central venous catheter insertion*
Laparoscopy | Laparoskopia | Laparoskopie | Laparoscopic procedure; Laparoskopický výkon | LSK; LPSK
  Diagnostic laparoscopy* | Diagnostická laparoskopia | Diagnostická laparoskopie | Exploratory laparoscopy; Staging laparoscopy; Laparoscopia diagnostica | diagnostická LSK
  Laparoscopic appendectomy
  Laparoscopic cholecystectomy
  TAPP hernia repair
  Laparoscopic hysterectomy
  Laparoscopically assisted vaginal hysterectomy
  Laparoscopic salpingectomy
  Laparoscopic salpingo-oophorectomy
  Laparoscopic sterilisation
Laparotomy | Laparotómia | Laparotomie
  Exploratory laparotomy* | Exploratívna laparotómia | Explorativní laparotomie | Laparotomia explorativa; Probatorní laparotomie; Probatórna laparotómia
  Relaparotomy | Relaparotómia | Relaparotomie
  Trauma laparotomy | Laparotómia pre úraz | Laparotomie pro trauma | Damage control laparotomy
Adhesiolysis | Adheziolýza | Adheziolýza | Lysis of adhesions; Division of adhesions; Rozrušení srůstů; Adhesiolýza
Colectomy* | Kolektómia | Kolektomie | Colon resection; Resekcia hrubého čreva; Resekce tlustého střeva
  Hemicolectomy | Hemikolektómia | Hemikolektomie
    Right hemicolectomy | Pravostranná hemikolektómia | Pravostranná hemikolektomie | Hemicolectomia dextra; Hemikolektomie vpravo; Hemikolektómia vpravo
    Left hemicolectomy | Ľavostranná hemikolektómia | Levostranná hemikolektomie | Hemicolectomia sinistra; Hemikolektomie vlevo; Hemikolektómia vľavo
  Sigmoid colectomy | Resekcia sigmy | Resekce sigmatu | Sigmoidectomy; Sigmoid resection; Resectio sigmatis; Resekce sigmoidea; Sigmoidektomie
  Subtotal colectomy | Subtotálna kolektómia | Subtotální kolektomie
  Proctocolectomy | Proktokolektómia | Proktokolektomie
  Hartmann's procedure | Hartmannova operácia | Hartmannova operace | Hartmann procedure; Resekce dle Hartmanna; Resekcia podľa Hartmanna
Ileocaecal resection | Ileocekálna resekcia | Ileocékální resekce | Ileocolic resection; Ileocaecectomy
Small bowel resection* | Resekcia tenkého čreva | Resekce tenkého střeva | Resekce ilea; Resekcia ilea
Rectal resection | Resekcia rekta | Resekce rekta | Proctectomy; Resectio recti | TME
  Low anterior resection | Nízka predná resekcia rekta | Nízká přední resekce rekta | | LAR
  Abdominoperineal resection | Abdominoperineálna amputácia rekta | Abdominoperineální amputace rekta | Milesova operace; Milesova operácia | APR; APER
Transanal endoscopic microsurgery | Transanálna endoskopická mikrochirurgia | Transanální endoskopická mikrochirurgie | | TEM; TAMIS
Stoma formation* | Založenie stómie | Založení stomie | Stoma creation
  Colostomy formation | Založenie kolostómie | Založení kolostomie | Formation of colostomy; Založení sigmoideostomie; Axiální sigmoideostomie; Axiálna sigmoideostómia; Terminální kolostomie; Terminálna kolostómia
  Ileostomy formation | Založenie ileostómie | Založení ileostomie | Formation of ileostomy; Založení protektivní ileostomie; Protektívna ileostómia
Stoma closure | Zrušenie stómie | Zrušení stomie | Stoma reversal; Ileostomy closure; Colostomy closure; Ileostomy reversal; Okluze ileostomie; Oklúzia ileostómie; Zanoření stomie; Zrušení kolostomie; Closure of loop ileostomy; Closure of loop colostomy; Reversal of end colostomy; Zrušení protektivní ileostomie
Bowel repair | Sutúra čreva | Sutura střeva | Enterorrhaphy; Sutura tenkého střeva; Sutúra tenkého čreva
Perforated ulcer repair | Sutúra perforovaného vredu | Sutura perforovaného vředu | Omental patch repair; Graham patch; Sutura ulceris
Gastrectomy | Gastrektómia | Gastrektomie | Resekcia žalúdka; Resekce žaludku; Gastric resection
  Total gastrectomy | Totálna gastrektómia | Totální gastrektomie
  Sleeve gastrectomy | Rukávová resekcia žalúdka | Tubulizace žaludku | Sleeve resekce žaludku | LSG
Gastric bypass | Gastrický bypass | Gastrický bypass | | RYGB; OAGB
Gastroenterostomy | Gastroenteroanastomóza | Gastroenteroanastomóza | Gastrojejunostomy | GEA
Surgical gastrostomy | Chirurgická gastrostómia | Chirurgická gastrostomie | Open gastrostomy
Feeding jejunostomy | Výživová jejunostómia | Nutritivní jejunostomie
Fundoplication | Fundoplikácia | Fundoplikace | Nissen fundoplication; Fundoplicatio
Heller myotomy | Hellerova myotómia | Hellerova myotomie | Cardiomyotomy
Oesophagectomy | Ezofagektómia | Ezofagektomie | Resekce jícnu; Resekcia pažeráka
Liver resection | Resekcia pečene | Resekce jater | Hepatectomy; Hepatektomie; Resectio hepatis
Bile duct exploration | Revízia žlčových ciest | Revize žlučových cest | Choledochotomy; Choledochotomie
Hepaticojejunostomy | Hepatikojejunoanastomóza | Hepatikojejunoanastomóza | | HJA
Pancreatectomy | Resekcia pankreasu | Resekce pankreatu | Pankreatektomie
  Pancreaticoduodenectomy | Hemipankreatoduodenektómia | Hemipankreatoduodenektomie | Whipple procedure; Pancreatoduodenectomy; Pankreatoduodenektomie; Duodenopankreatektómia | PPPD | Whippl-
  Distal pancreatectomy | Distálna pankreatektómia | Levostranná pankreatektomie
Splenectomy | Splenektómia | Splenektomie | Splenectomia
Liver transplantation | Transplantácia pečene | Transplantace jater | Liver transplant
Adrenalectomy | Adrenalektómia | Adrenalektomie
Thyroidectomy* | Tyreoidektómia | Tyreoidektomie | Thyreoidektomie; Thyroidektomie; Tyroidektómia; Thyreoidectomia; Strumektomie
  Total thyroidectomy | Totálna tyreoidektómia | Totální tyreoidektomie | Totální thyreoidektomie; Thyreoidectomia totalis | TTE
  Hemithyroidectomy | Hemityreoidektómia | Hemityreoidektomie | Thyroid lobectomy; Hemithyreoidektomie; Lobektomie štítné žlázy; Lobektómia štítnej žľazy | HTE
Parathyroidectomy | Paratyreoidektómia | Paratyreoidektomie | Parathyreoidektomie; Parathyroidektomie; Paratyroidektómia; Parathyreoidectomia
Mastectomy* | Mastektómia | Mastektomie | Ablatio mammae; Ablace prsu; Ablácia prsníka
Breast-conserving surgery | Parciálna resekcia prsníka | Parciální resekce prsu | Lumpectomy; Lumpektomie; Quadrantectomy; Kvadrantektómia | BCS
Excision of breast lump | Exstirpácia tumoru prsníka | Exstirpace tumoru prsu | Excision of fibroadenoma; Exstirpace fibroadenomu; Exstirpácia fibroadenómu
Sentinel node biopsy | Biopsia sentinelovej uzliny | Biopsie sentinelové uzliny | Sentinel lymph node biopsy | SLNB; SNB | sentinelov-
Lymph node excision | Exstirpácia lymfatickej uzliny | Exstirpace lymfatické uzliny | Exstirpace uzliny; Exstirpácia uzliny
Lymphadenectomy | Lymfadenektómia | Lymfadenektomie | Lymph node dissection
  Axillary dissection | Disekcia axily | Disekce axily | Axillary clearance; Exenterace axily; Exenterácia axily | ALND
  Pelvic lymphadenectomy | Panvová lymfadenektómia | Pánevní lymfadenektomie | | PLND
  Neck dissection
Haemorrhoidectomy* | Hemoroidektómia | Hemoroidektomie | Operace hemoroidů; Operácia hemoroidov | | Milligan-
Stapled haemorrhoidopexy | Longova operácia | Longova operace | Hemoroidopexe
Haemorrhoid banding | Ligatúra hemoroidov | Ligace hemoroidů | Banding of haemorrhoids; Barronova ligatura
Anal fistula surgery | Operácia perianálnej fistuly | Operace perianální píštěle | Anal fistulotomy; Anal fistulectomy; Seton insertion | | anal fistul-; anální píštěl-; análnej fistul-
Lateral anal sphincterotomy | Laterálna sfinkterotómia | Laterální sfinkterotomie | Lateral internal sphincterotomy
Anal fissurectomy | Excízia análnej fisúry | Excize anální fisury | Fisurektomie
Anoscopy | Anoskopia | Anoskopie | Proctoscopy
Rectoscopy | Rektoskopia | Rektoskopie | Rigid sigmoidoscopy
Rectopexy | Rektopexia | Rektopexe
Pilonidal sinus excision* | Excízia pilonidálneho sínusu | Excize pilonidálního sinu | Excision of pilonidal sinus; Pilonidal cystectomy; Excisio sinus pilonidalis | | Karydakis-; pilonidal sinus; pilonidálního sin-; pilonidálneho sín-
Ingrown toenail surgery | Operácia zarasteného nechta | Operace zarostlého nehtu | Plastika nehtového lůžka; Plastika nechtového lôžka; Nail wedge resection | | ingrown toenail-; ingrowing toenail-; unguis incarnat-
Varicose vein surgery*
Limb amputation*
Venous port implantation
`;
