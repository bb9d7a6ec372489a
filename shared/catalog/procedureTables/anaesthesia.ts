export const ANAESTHESIA = `
General anaesthesia* | Celková anestézia | Celková anestezie | General anaesthetic | GA?; CA?
  Total intravenous anaesthesia | Totálna intravenózna anestézia | Totální intravenózní anestezie | | TIVA
Tracheal intubation* | Tracheálna intubácia | Tracheální intubace | Endotracheal intubation; Orotracheální intubace; Intubation; Intubace | OTI; ETI
  Fibreoptic intubation | Fibrooptická intubácia | Fibrooptická intubace | Fiberoptic intubation | AFOI
  Rapid sequence induction | Bleskový úvod | Bleskový úvod | | RSI
Laryngeal mask insertion* | Zavedenie laryngeálnej masky | Zavedení laryngeální masky | Supraglottic airway | LMA | laryngeal mask; laryngeální mask-; laryngeálna mask-
Cricothyroidotomy | Koniotómia | Koniotomie | Cricothyrotomy; Koniopunkce
Regional anaesthesia | Regionálna anestézia | Regionální anestezie | Svodná anestezie; Zvodová anestézia
  Spinal anaesthesia* | Spinálna anestézia | Spinální anestezie | Subarachnoid block; Spinal block; Subarachnoidální anestezie; Subarachnoidálna anestézia; Subarachnoidální blokáda | SAB; SAA
  Epidural anaesthesia* | Epidurálna anestézia | Epidurální anestezie | Epidural analgesia; Epidural catheter insertion; Labour epidural; Epidurální analgezie; Epidurálna analgézia; Zavedení epidurálního katétru; Zavedenie epidurálneho katétra | EDA
    Combined spinal-epidural anaesthesia | Kombinovaná spinálna a epidurálna anestézia | Kombinovaná spinální a epidurální anestezie | | CSE
    Caudal block | Kaudálna blokáda | Kaudální blokáda
  Peripheral nerve block* | Periférna nervová blokáda | Periferní nervová blokáda | Nerve block; Blokáda periferního nervu | PNB
    Brachial plexus block | Blokáda brachiálneho plexu | Blokáda brachiálního plexu | Interscalene block; Supraclavicular block; Axillary block; Axilární blok; Axilárny blok; Interskalenický blok
    Femoral nerve block | Blokáda femorálneho nervu | Blokáda femorálního nervu | Femorální blok; Femorálny blok
    Sciatic nerve block | Blokáda sedacieho nervu | Blokáda sedacího nervu | Popliteal block; Popliteální blok
    Transversus abdominis plane block | TAP blok | TAP blok | TAP block
    Digital nerve block | Oberstova anestézia | Oberstova anestezie | Digital block | | Oberst-; ring block
Procedural sedation* | Analgosedácia | Analgosedace | Conscious sedation
Central venous catheter insertion* | Zavedenie centrálneho venózneho katétra | Zavedení centrálního žilního katétru | Central line insertion; Central venous cannulation; Kanylace centrální žíly; Kanylácia centrálnej žily; Centrální žilní katétr; Centrálny venózny katéter; Zavedenie centrálneho žilového katétra | CVC; CVK; CŽK | central line; central venous cathet-; kanylace v. jugularis; kanylácia v. jugularis; kanylace v. subclavia; kanylácia v. subclavia
Arterial line insertion* | Kanylácia artérie | Kanylace arterie | Arterial cannulation; Zavedení arteriálního katétru; Zavedenie artériového katétra; Kanylace a. radialis; Kanylácia a. radialis | | arterial line
PICC insertion | Zavedenie PICC | Zavedení PICC | | PICC
Pulmonary artery catheterisation | Zavedenie Swanovho-Ganzovho katétra | Zavedení Swanova-Ganzova katétru | Swan-Ganz catheter
Non-invasive ventilation | Neinvazívna ventilácia | Neinvazivní ventilace | | NIV
Mechanical ventilation | Umelá pľúcna ventilácia | Umělá plicní ventilace | | UPV
ECMO cannulation | Kanylácia ECMO | Kanylace ECMO | | ECMO
Epidural blood patch | Epidurálna krvná zátka | Epidurální krevní zátka
Percutaneous tracheostomy*
Bronchoscopy*
`;
