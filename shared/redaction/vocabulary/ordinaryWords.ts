import { createStemVocabulary, createVocabulary } from '../parsing/vocabulary';

const ENGLISH_WORDS = `abductor abnormal above access across active actual add addendum adequate adhesion adult advice
  advise against agree air airway alert allow along already antegrade anterior antibiotic
  anticoagulant antrum aorta apex approach approx area arm arrival asleep assess associate asthma
  atrium attempt attend audio audit avoid await away axilla background bag balloon band base
  baseline bay began begin below benign between beyond bile bipolar birth bleep block body bolus bone
  bottle branch brief bring broad calf call campus canal cannula capsule care cartilage case cast cat
  cause cavity cement cervix change charge check cheek children clamp clean clear clip close clot code
  coil cold comfortable comment common community complete complex comorbidities conclusion confirm
  conjunctiva consider console continue contrast control convert coordinator cord core cornea correct
  count county course cover cuff current cut daily damage day deep defect deficit delay delivery
  dense dental depth description detail diathermy diet difficult direct disc distal district door dorsal
  dose down dressing drop dry due duodenum dura duty each ear early east easy edge effect either
  elbow elevate empty ensure entire entry estimate even event every exam excellent exit expiry extra
  eye face facility family fascia fast fat feed fell felt femur few fibula field film final finger
  finish fit five flap flat flow fluid fluoro folder follow forceps forearm found free fresh fri frozen full
  further gas gauge gauze gentle give given gland glove glue good graft gross group guide gynae half
  head headache heart heavy height help high hold hole home however ileum image immediate incomplete
  index inferior inform inner inside inspect instruction instrument intact intake internal issue
  item job joint junior keep kind knife knot known lab laboratory large laser late lavage layer
  lead leak leave leg length lens less level ligament light likely limb line lip lobe log long loop
  loose loss low lower lumen main major mandible manual margin marker maximum measure median
  medicine medium membrane mesentery mesh method middle midline mild minor mobile mobilise mode
  moderate mon monitor month more morning most motor mouth much mucosa multiple muscle must nail narrow
  narrative national near neck need needle negative nerve neuro never new night node normal north
  nothing notice numerous nylon oblique observe office old omentum once onset oral order other
  otherwise outcome outpatient output outside ovary overall own pack part paediatric pathway peak pelvis perineum
  peritoneum physio pin place plain plate please point poor port portal possible post posterior
  postop practice preop prep present pressure previous primary principal print prior priority
  private probe problem provider proforma prophylaxis proximal pulse pump purulent push quick rate read ready
  reason receipt recommend rectum rectus recurrent reduce regional register regular release relief remain
  remove repeat request require residual responsible rest restart result resume retina return
  review rhythm rib risk run sac safe saline same sample sat satisfactory scan scar scope score screw
  secondary see seen senior sensory sent septum series session severe shaft sheath shield short
  should show side sign silk simple since single sinus sit size sling slot slow small smooth soft
  some source south space special specialty specimen speech spine spleen splint sponge spoke stage
  standard staple start stay stem stent step sterile sternum still stitch stomach stop straight
  strap strip study stump subject successful suction suite sun superior supply support surface suture
  swab symptom system table tablet take target teaching technique teeth temp tendon term test testis
  text therapy these thick thin third those three through thu throughout tibia tight tip tissue title
  toe tonsil tooth top tourniquet towards trace tract transfer transport transverse trial trocar
  tube tue tumour twice unable uneventful unless until update upper ureter urethra urgency urine use
  usual uterus valid valve verbal version very vessel viable view visit volume wait wall warm wash
  water wed wean week weight well west what whole wide will wire within woke women work written year zone`;

const SLAVIC_WORDS = `adnexa adresát aktívny antibiotiká aorta apex aplikovať artéria balón bandáž báza berle bezkrvnosť
  bipolárne bolesť bránica brucho břicho celkem celý cesta céva cékum cieľ citlivosť čas časť
  částečně ďakujem děkuji ďalej dále ďalší další dávka defekt deficit definitívny dekurz deň denne detail
  denný desuflácia detská dětská dezinfekcia diéta distálne dlaha dĺžka doba dobre dobrý doklad dokument
  dolný domov domů doplnok doprava dorzálne dosiahnutý dosud dôvod drén drobný drôt druh druhý dutina
  důvod důvodem dýchanie efekt epikríza evakuovaný export fajčiar faktúra fascia fixovaný formulár
  hlavica hlavný hlasivky hmatný hodnota hodnosť hojenie horný horúčka hotovo hrot hřeb chlopňa
  chlopeň chôdza chůze chrbát chrupavka chrupka ihla ihneď ihned inak inde indukcia infúzia inštitút
  institut interná jamka játra jazva jizva jednodňová jednodenní jednotka jehla jinak jinde kanál
  kanyla kapnoperitoneum karta katéter klip kľud klid kmeň kniha koagulácia kolekcia kompresia
  komplikácie končatina končetina konečná kontrast konzola koreň kořen koža krajská krk krv krvná
  krevní krytie kultivácia kuřák kůže laboratórium laboratoř lalok laser laváž léčba liečba lieky
  léky likvor ložisko lumen mandle materiál mestská metóda mezentérium mezenteriolum mierne miesto
  místo moč modul možný nácvik nadále náhrada nalačno náplň národný následne nástroje nástup návšteva názov
  název nebol nebyl negatívny nejíst není neodkladná nerv noc nočná nutný nyní nynější oba obe období objem
  objednané objektívne oblasť oblastná obnova obsah obväz obvodný odber odchod odjezd odkaz odoslal
  odeslal odpoveď odsatý odsáto odstránený odtok okraj okolie okresná oko opakovane opis opich
  ostatné ošetrenie otok opuch overil pád pahýľ palec panva pánev pančucha punčocha papila parenchým periféria
  personál pečiatka plán platnosť plátce plný plocha plod počet pobyt podaný podélný podklad podkožie
  podrobný podviazaný pohotovosť pohyb pokoj pokračovanie pokud pokus pokyny položka pomocou ponechaný
  pooperačný poradie pořadí poradňa porod port posledný postup postupne poté potíže potom potvrdenie
  použitý povrchový pozdĺžny pozitívny poznámka pracovisko pracoviště pracovník predbežná predchádzajúci
  předchozí predoperačný predošlý predpokladaný preklad preparát preplach proplach preväz prevoz
  priečny příčný príchod príjazd odjazd príčina príjem příjezd príloha prípad príprava prístroj prístup prítomný
  prosím prosíme provedený proximálne průkaz průtok prvý první pulz puzdro pouzdro razítko realizovaný
  recept rehabilitácia repozícia resekát resekovaný rez režim riziko rodina rodné rovnaký roušky rozsah
  ruka rúška rytmus sanie sedácia sekcia sérum sieťka síťka silikón skia skiaskopia skrutka skupina
  skúška skutočný skutečný sliznica služba snímka snímek snesen sonda spolu spotreba spôsob sprievodný
  stacionár stapler steh stena stolica strata strava stredný stupeň subjektívne súčasne súhrn souhrn
  súkromná soukromá sval svorka šarža šikmý šitie šroub štandardný štep technika tekutina telo teplota
  terapia termín tisk tkanivo tkáň tlač tlak trhlina trokar turniket týždeň týden typ účet údaj
  ukončený úplný úsek úspešný ústie ústredná uvoľnený uzavretý uzavřeno uzáver uzlina uzol vak včetně
  vedľajší vedlejší vetva větev vitálne vleže vlákno vložený vnútorný vnitřní voda vodič vojenská
  vonkajší vpich vrstva všeobecná všetky všechny vstup výber vydal vyhotovil vykázaný výmena výpis
  výplach výsledok výsledek výsledný výstup vystavil vytlačené vytištěno výživa vzhľadom vzhledem vznik
  vzorka vzorek začali späť zpět uložiť odhlásiť zavrieť prehľad zadný zahájený základná zákaz zákrok založený zápis zapísané zapsáno záťaž
  zátěž zavedený zkouška znesený způsob ztráta zub zväzok zvyšok žiadateľ žadatel žiadny žádný náš
  naša`;

const PRODUCT_WORDS = `adrenaline amoksiklav amoxicillin ancef apgar apixaban aspirin aulin betadine bupivacaine
  cefazolin cefuroxime chloraprep clexane dacron dermabond dexamethasone doppler dormicum eliquis
  endobag ethibond ethilon exacyl fentanyl fraxiparine french gelaspon gelfoam harmonic hegar heparin
  ibalgin iomeron ketamine kreatinín lidocaine lidokain ligasure marcaine mepilex mesocain midazolam
  monocryl novalgin omnipaque oxytocin paracetamol paralen prolene propofol ringer silon steri
  supracain surgicel tachosil tegaderm ubistesin vicryl visipaque warfarin xarelto`;

/**
 * Words that often start a sentence or a cell of a report. Unlike `COMMON_WORDS`, they count as
 * names on any evidence; only a capital letter is not enough.
 */
export const ORDINARY_WORDS = createStemVocabulary(() => [
  ENGLISH_WORDS,
  SLAVIC_WORDS,
  PRODUCT_WORDS,
]);

/** Prefixes of technical words, and endings of verbs, adverbs and drugs. */
export const ORDINARY_AFFIXES = createVocabulary(`
  angio*, antero*, anti*, artro*, arthro*, cardio*, kardio*, dorso*, dorzo*, elektro*, electro*,
  endo*, extra*, gastro*, hemi*, histo*, infra*, inter*, intra*, makro*, mikro*, micro*, mini*,
  multi*, neuro*, onko*, osteo*, peri*, poop*, post*, predop*, radio*, retro*, semi*, subk*, subc*,
  supra*, trans*, ultra*, uro*, video*,
  *eno, *áno, *ené, *ito, *ovaný, *ovaná, *ované, *ováno, *ujeme, *ujúci, *ující, *áme, *íme, *oval, *ovala, *ovali, *ovať,
  *álne, *álnej, *árne, *ívne, *ívny, *ally, *ously, *ively, *mycin, *cillin, *azole, *caine, *cyty`);

/** Adjectives of a procedure, a diagnosis or a body part that decline like a woman's surname. */
export const RELATIONAL_ADJECTIVES = createVocabulary(`
  argónov*, balónikov*, balonkov*, balónov*, bodov*, celkov*, dlahov*, dlaňov*, dreňov*, dychov*,
  dechov*, facetov*, fazetov*, hiátov*, hlasov*, hlavov*, hodinov*, hotov*, ihlov*, jehlov*, jednodňov*,
  jednorazov*, jícnov*, kliešťov*, klešťov*, klinov*, kličkov*, komorov*, končatinov*, končetinov*,
  koreňov*, krčkov*, krížov*, lakťov*, lalokov*, laserov*, lôžkov*, lůžkov*, lýtkov*, malíkov*,
  nádorov*, nechtov*, nehtov*, obličejov*, obličkov*, okrajov*, panvov*, pažerákov*, plastov*, plodov*,
  podkľúčkov*, podklíčkov*, pošvov*, poúrazov*, povrchov*, predsieňov*, priebojníkov*, průbojníkov*,
  rázov*, rizikov*, rohovkov*, rukávov*, sadrov*, sentinelov*, sieťkov*, síťkov*, silikónov*, síňov*,
  skríningov*, screeningov*, slučkov*, spánkov*, spojivkov*, spojovkov*, staplerov*, stehov*,
  tenkoihlov*, tenkojehlov*, titánov*, tkanivov*, tkáňov*, tvárov*, vákuov*, vazivov*,
  kmeňov*, námahov*, penov*, stresov*`);
