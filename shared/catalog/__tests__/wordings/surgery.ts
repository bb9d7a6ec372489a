export const SURGERY_WORDINGS = `
# wounds
+ Sutura tržné rány bérce s převazem | Wound debridement with dressing change
+ Excízia rany, extrakcia triesky | Secondary wound suture after VAC removal
+ Revize rány, evakuace hematomu | Resutura rány po dehiscenci
+ Odstranění cizího tělesa a sutura rány | Revízia rany s odstránením cudzieho telesa
+ Wound exploration with removal of foreign body | Naložení VAC | Výměna VAC, débridement rány
+ VAC removal and secondary wound suture | Odstránenie stehov, resutúra rany
+ Převaz a débridement rány | Výmena VAC systému | Sutura tržně zhmožděné rány hlavy v LA
+ Toaleta a sutúra rany na predlaktí, TAT | Washout and closure of forearm laceration
+ VLC frontalis - sutura | Excize okrajů a sutura rány, krytí, převaz | Chin laceration, 4 sutures
+ Dog bite wound washout and debridement | Sutura rány brady 3 stehy
+ Ošetrenie tržnej rany obočia, sutúra | Suturing of scalp wound | Sutura rány (kontrola za 2 dny)
- Převaz infikované tržné rány | Stitches removed from facial laceration
- Vytiahnutie stehov z tržnej rany | Odstranění stehů z tržné rány | Vybratie stehov z reznej rany
- Převaz tržné rány | Preväz tržnej rany | Kontrola kousné rány
- Suture removal from scalp laceration | Removal of staples from scalp laceration | Sejmutí VAC
- Zrušenie VAC | VAC removal | Extrakce stehů z řezné rány | Kontrola a převaz tržné rány bérce
- Scalp laceration - staples removed | Preväz bodnej rany stehna | Review of leg laceration
- Převaz VLC kštice | Lip laceration, wound check

# hand
+ Odstránenie ganglia zápästia | Removal of K-wire from middle finger | Revize rány ruky po kousnutí
+ Revize rány po kousnutí na ruce | Extrakce cizího tělesa z ruky
+ Removal of foreign body from thumb | Revision carpal tunnel release | Reoperace karpálního tunelu
+ Převaz ruky, reincize panaritia | Ablácia nechta palca ruky | Sutura rány ruky, sádrová dlaha
+ Fingertip laceration repair and dressing | Discize poutka A1 III. prstu l. dx.
+ Incízia paronychia, drenáž | L carpal tunnel decompression | Panaritium II. prstu - incize
+ Trigger finger release x2 | Excize ganglia dorza ruky | Sutura bříška palce levé ruky
+ Nail bed repair R ring finger
- Převaz flegmóny ruky | Wound check left hand | Sadrová dlaha ruky | Převaz ruky
- Preväz popáleniny ruky | Odstranění stehů z dlaně | Sádrová fixace ruky | Sejmutí sádry z ruky
- Dressing change left hand | Thumb spica cast | Suture removal right hand
- Kontrola po incizi panaritia | IV cannula left hand | Kanylácia žily na ruke
- Převaz a kontrola rány na ruce | Removal of sutures, right hand | RTG ruky
- Splint for mallet finger, left hand | Kontrola po operaci karpálního tunelu

# central_venous_catheter
+ Rekanylace CŽK po extrakci infikovaného katétru | CVK cez v. jugularis, RTG kontrola polohy
+ Left subclavian CVC + arterial line removal | Zavedení CŽK po odstranění portu
+ Odstranění CŽK a zavedení nového CŽK | Extrakcia CVK, kanylácia v. subclavia l. dx.
+ Central line removal; central line insertion | Výměna CŽK po vodiči | CVC exchange over guidewire
+ Zavedení CŽK pod UZ kontrolou | Zavedenie CVK na druhý pokus | Central line on second attempt
+ Failed subclavian line, right IJ central line | Pokus o CŽK vpravo, CŽK vlevo
+ Re-site of central line | Central line for failed peripheral access
+ CVC after failed peripheral cannulation | CŽK cestou VJI dx. pod UZ | Art line + CVC
+ Zavedenie CVK a arteriálneho katétra | Extrakce PŽK, zavedení CŽK
+ CŽK v. subclavia l. sin. (2. pokus) | RIJ CVC (failed left side) | CVC removed and resited
+ Intubace, CŽK, arterie | Kanylace CŽK v. femoralis dx. | US-guided L IJ CVC, CXR checked
+ Zrušení PŽK a nový CŽK
- Vybratie CVK | Removal of right IJ central line | Extrakcia CVK z v. femoralis
- Failed right IJ central line | Neúspěšná kanylace v. jugularis | Odstranění CŽK | Odstránenie CVK
- Extrakce CŽK | Vytažení CŽK | Vytiahnutie CVK | Zrušení CŽK | CŽK ex | Central line removal
- Removal of a central venous catheter | CVC removed | Převaz CŽK | Preväz CVK
- Central line dressing change | Proplach CŽK | Pokus o zavedení CŽK
- Neúspešná kanylácia v. subclavia | Attempted central line | Failed CVC insertion
- Unsuccessful central line insertion | CVK (neúspešný pokus) | CŽK, neúspěšný pokus
- Central line, failed | Odstranění PMK a CŽK | CVK - neúspešne | Removal of arterial line and CVC
- R IJ CVC, unsuccessful | Ex CŽK + PMK | CVK, v. jugularis, neúspešný
- Vytažení hrudního drénu a CŽK | Central line tip sent after removal | RTG po zavedení CŽK
- CVC and urinary catheter removal | Extrakcia PMK, NGS a CVK
- Femoral CVC - abandoned, arterial puncture | Odběr hemokultur z CŽK

# chest_drainage
+ Hrudní drenáž po neúspěšné punkci | Chest drain for recurrent pneumothorax after removal
+ Výmena drénu, drenáž hrudníka | Chest drain removal; chest drain insertion
+ Removal and reinsertion of chest drain | Redrenáž hrudníku | Pleurální punkce pod UZ kontrolou
+ Neúspešná pleurálna punkcia, hrudná drenáž | Chest drain exchange
+ Thoracentesis with removal of 1200 ml | Pleurální punkce s odstraněním 800 ml výpotku
+ Chest drain after failed aspiration | Extrakce drénu + nová hrudní drenáž
+ Insertion and removal of chest drain | Punkce hrudníku vpravo, evakuace 900 ml
+ US-guided pleural tap, 1.2 L removed | Seldinger chest drain 12F
+ Drenáž pravého hemitoraxu pre PNO | HD vlevo pro PNO, hrudní drén 24 Ch
+ Pleurálna punkcia - odstránených 1100 ml | Therapeutic thoracentesis (1.5 L removed)
+ ICD insertion for haemothorax, chest drain 28F | Hrudná drenáž l. sin. pre fluidotorax
+ R chest tube for empyema | Evakuační pleurální punkce 1,5 l
- Left chest drain removal | Zrušenie drenáže hrudníka | Ukončení drenáže hrudníku
- Unsuccessful pleural aspiration | Chest drain clamping | Chest drain removal
- Removal of intercostal drain | Removal of a chest drain | Chest drain removed
- Odstranění hrudního drénu | Zrušení hrudní drenáže | Ukončení hrudní drenáže | Hrudná drenáž ex
- Chest drain flush | Chest drain dressing change | Talc pleurodesis via chest drain
- Chest drain repositioning | Attempted thoracentesis | Failed pleural tap
- Pokus o pleurální punkci | Pokus o drenáž hrudníka | Chest drain out
- Pleurální punkce - bez úspěchu | Clamping and removal of chest drain
- Extrakce hrudního drénu, RTG | Chest tube pulled | Pleural tap - not done, no fluid on US
- Chest drain removed, CXR | Hrudní drén ex

# superficial_lesions
+ Odstranění ateromu | Removal of sebaceous cyst | Reexcize névu | Incize abscesu a výměna drénu
+ Převaz, reincize furunklu | Incision and drainage of back abscess
+ Exstirpácia aterómu + excízia névu | Exstirpace ateromu kštice | Excision of 2 lipomas, back
+ Incízia a evakuácia abscesu gluteálne | Excize 3 névů zad | Abscess I&D, axilla
+ Exstirpácia aterómov kapilícia | Excize kožní léze paže + histologie
+ Excision sebaceous cyst scalp
- Převaz po incizi furunklu | Preväz karbunkulu | Odstranění stehů po exstirpaci ateromu
- Suture removal after lipoma excision | Dressing change of carbuncle
- Dressing change after incision and drainage | Incision and drainage of peritonsillar abscess
- Kontrola rány po excizi névu | Repacking after I&D | Stehy ex po exstirpaci lipomu | UZ lipomu
- Převaz po incizi abscesu

# hernia
+ Repozice kýly a plastika dle Lichtensteina | Redo umbilical hernia repair
+ IPOM s extrakciou sieťky | Plastika kýly v jizvě po apendektomii
+ Reoperace recidivující tříselné kýly | Recurrent inguinal hernia repair
+ Extrakce síťky a plastika kýly v jizvě | Mesh removal and incisional hernia repair
+ TAPP konvertovaná na Lichtenstein | LCHE + plastika pupeční kýly
+ Incisional hernia repair with mesh removal | Hernioplastika s odstránením starej sieťky
+ Lichtenstein l. sin. | Lap. TAPP bilat. | Open RIH repair with mesh
+ Plastika umbilikální hernie sec. Mayo | TEP tříselné kýly vpravo
+ Paraumbilical hernia repair (mesh) | Lichtenstein for recurrence after TAPP
+ Hernioplastika pre recidívu po IPOM | Plastika pupeční kýly síťkou
+ L inguinal hernia repair (Lichtenstein)
- Drenáž seromu po plastice kýly | Seroma aspiration after hernia repair | Preväz po hernioplastike
- Extrakce síťky po hernioplastice | Odstránenie sieťky po hernioplastike
- Mesh removal after hernia repair | Removal of infected hernia mesh | Revize rány po plastice kýly
- Evakuácia hematómu po hernioplastike | Punkce seromu po IPOM | Manuální repozice kýly
- Repozícia prietrže | Manual reduction of inguinal hernia | Operácia hernie disku L4/5
- Revize pro krvácení po TAPP | Inguinal hernia repair - cancelled | Inguinal hernia reduced in ED
- Punkcia serómu, st.p. hernioplastike | Evakuace seromu po Lichtensteinovi
- Groin exploration for pain post hernia repair

# appendectomy
+ APPE po konzervativní léčbě infiltrátu | Laparoscopic appendicectomy and washout
+ Laparoskopická apendektomie s konverzí | Revize dutiny břišní, APPE | Interval appendicectomy
+ Appendectomy after failed conservative treatment | Apendektómia a odstránenie drénu
+ Stump appendectomy | LAPPE, laváž, drenáž | Lap appy | Lap. appendicectomy converted to open
+ APPE klasicky pro gangrenózní apendicitidu
+ Attempted laparoscopic, converted to open appendicectomy | Apendektómia laparoskopicky + drén
+ Dg. laparoskopie, APPE
- Relaparotomie po APPE | Laparoscopic washout after appendectomy
- Abscess drainage following appendicectomy | Revize po apendektomii | Relaparoskopia po APPE
- Drenáž abscesu po laparoskopické apendektomii | Drainage of post-appendectomy abscess
- Washout after appendicectomy | Převaz po APPE | Odstranění drénu po APPE
- Drainage of pelvic collection post appendicectomy | Adheziolýza, st.p. APPE
- Ileocékální resekce (st. p. APPE) | Wound infection post-appendicectomy, opened
- Relook laparoscopy following perforated appendicectomy

# varicose_veins
+ Reoperace varixů LDK | Redo saphenofemoral ligation | Rekrosektómia | EVLA + flebektomie
+ Stripping VSM + krosektomie LDK | RFA GSV with avulsions | EVLA VSM l. dx. + miniflebektomie
+ High tie and stripping of varicose veins | Krosektomie + stripping PDK
- Převaz po EVLA | Kontrolní UZ po EVLA | Revízia slabiny po krosektómii | Duplex scan after EVLT
- Evakuace hematomu třísla po strippingu VSM | Ligácia varixov pažeráka | Kontrola po operaci varixů
- Převaz PDK po operaci varixů

# laparoscopy
+ Relaparoskopie, laváž | Laparoskopická extrakce cizího tělesa
+ Laparoscopic removal of gastric band | Diagnostická laparoskopie, konverze, resekce ilea
+ Laparoskopická revize po LCHE | Lap chole + IOC | Dg. laparoskopie | Lap. fundoplikace dle Nissena
+ LCHE po ERCP | Laparoskopická sutura perforovaného vředu | Lap appendix
- Laparotomie po LCHE | Revize rány po laparoskopii
- Plastika kýly v jizvě po laparoskopické cholecystektomii
- Laparotomy after laparoscopic cholecystectomy | Lichtenstein pre recidívu po TAPP | ERCP po LCHE
- Port-site hernia repair following laparoscopic cholecystectomy | Drain removal post lap chole
- Incisional hernia repair s/p lap chole

# amputation
+ Reamputace ve stehně | Revision of BKA to above knee amputation | Amputácia prsta a nekrektómia
+ Amputace PDK ve stehně | L BKA | Amputácia palca ĽDK pre gangrénu | Amputace III. a IV. prstu LDK
+ R AKA after failed bypass | Transmetatarzální amputace LDK | Guillotine BKA
- Převaz pahýlu po stehenní amputaci | Dressing change of BKA stump
- Nekrektomie po transmetatarzální amputaci | Debridement after toe amputation
- Preväz po exartikulácii palca | Revize pahýlu po amputaci v bérci | Stump washout s/p BKA
- Resutura pahýlu po stehenní amputaci | VAC na pahýl po amputaci v bérci

# anus
+ Rektoskopie s extrakcí cizího tělesa | Removal of thrombosed haemorrhoid
+ Výměna setonu, anoskopie | Revízia análnej fistuly | Kontrolní rektoskopie
+ Ligatura hemoroidů dle Barrona | EUA + drainage of perianal abscess | Banding of haemorrhoids x3
+ Excízia perianálnej trombózy | Incízia periproktálneho abscesu | EUA, seton insertion
- Převaz po incizi perianálního abscesu | Preväz periproktálneho abscesu
- Perianal abscess dressing change | Pokus o rektoskopii | Attempted proctoscopy
- Rektoskopie - neprovedena pro bolest | Kontrola po hemoroidektómii
- Anoskopie nedokončena pro bolest | Převaz po hemoroidektomii

# pilonidal_sinus
+ Reexcize pilonidálního sinu | Removal of pilonidal sinus
+ Excízia pilonidálneho sínusu a Limbergov lalok
+ Excize pilonidálního sinu s plastikou dle Limberga | I&D pilonidal abscess
+ Sinus pilonidalis - excize, Karydakis
- Převaz po excizi pilonidálního sinu | Pilonidal wound dressing change
- Vybratie stehov po Karydakisovej plastike | Pilonidální sinus - převaz
- Pilonidal sinus, dressing change | Pilonidal wound review

# joint_injuries
+ Sejmutí sádry, naložení ortézy | Cast removal and splint application | Repozice luxace TEP kyčle
+ Nekrvavá repozice luxace lokte | Repozícia luxácie ramena pod RTG kontrolou
+ Removable splint application | Distorze hlezna - ortéza | Repozícia luxácie PIP kĺbu
+ Closed reduction of anterior shoulder dislocation | Luxace ramene - repozice dle Hippokrata
+ Elbow dislocation, reduced under sedation | Distorzia kolena, ortéza
+ Repozice luxace IP kloubu palce, dlaha | Reduction of dislocated patella
- Otevřená repozice luxace lokte | Otvorená repozícia luxácie ramena
- Open reduction of hip dislocation | Krvavá repozice luxace ramene | Failed shoulder reduction
- Neúspěšná repozice luxace ramene | Removal of strapping | Kontrola po distorzi hlezna
- Sejmutí ortézy po distorzi kolena | Repozice luxace ramene, neúspěšně
- Krvavá repozícia luxácie lakťa | Latarjet for recurrent dislocation | OS luxační zlomeniny hlezna
- Hip dislocation, failed reduction | Shoulder dislocation, reduction unsuccessful
- Pokus o repozici luxace kyčle

# tendon
+ Resutura šlachy flexoru | Revision flexor tendon repair | Revízia rany a sutúra šľachy
+ Extrakce střepu, sutura extenzoru | Sutura šlachy FDP II. prstu | EPL repair
+ Achilles tendon repair + cast | Sutúra šľachy extenzora III. prsta, dlaha | Zone 2 FDP repair
+ Extensor tendon repair zone 5 + splint
- Tenolysis after flexor tendon repair | Suture removal after tendon repair
- Převaz po poranění šlachy | Sejmutí dlahy po sutuře šlachy | Tenolýza po suture šľachy flexora
- Wound check after Achilles repair

# conservative_fractures
+ Sejmutí sádry a nová sádrová fixace | Přesádrování | Výměna sádrové fixace, repozice, sádra
+ Change of plaster cast | Zavřená repozice zlomeniny pod RTG kontrolou
+ Backslab removal and cast application | Repozice Collesovy zlomeniny + SF
+ MUA distal radius + backslab | Sadrová dlaha na predlaktie | Fr. radii - repozice, sádra
+ Scaphoid cast | Cast removed and reapplied | Backslab, awaiting ORIF
+ Sádrová dlaha pro zlomeninu V. MTC | Colles fracture reduction and cast
- Plaster cast removal | Removal of backslab | Sádra ex | Zrušení skeletální trakce
- Removal of skeletal traction | Sejmutí sádrové fixace | Zloženie sadry
- Zavřená repozice zlomeniny s osteosyntézou
- Closed reduction of distal radius with K-wire fixation | Zavřená repozice zlomeniny a osteosyntéza
- Zatvorená repozícia zlomeniny, osteosyntéza
- Closed reduction of fracture and percutaneous pinning | ORIF distal radius + backslab
- Removal of above-elbow cast | OS hlezna, sádra | Cast off | Sundání sádry | MUA + K-wires + cast
- Kontrola sádrové fixace | Split and removal of cast | Osteosyntéza radia LCP + sádrová dlaha

# stomach_bowel
+ Zanoření kolostomie po Hartmannově operaci | Refashioning of ileostomy
+ Sutura střeva po koloskopii | Sigmoid resection with on-table colonoscopy | Zrušení ileostomie
+ Colostomy reversal | Revize kolostomie | Enterotomie s extrakcí konkrementu
+ Gastrotomy with removal of foreign body | Relaparotomie po hemikolektomii, založení ileostomie
+ Reversal of Hartmann procedure | Ileostomy closure after colectomy
+ Pravostranná hemikolektomie s ileotransverzoanastomózou | Hartmann's procedure
+ Laparotomy, SB resection and ileostomy | Sutura perforace žaludku, omentoplastika
+ Loop ileostomy reversal | Resekce sigmatu, terminální kolostomie | Resekcia ilea s anastomózou
+ Laparotomy + loop colostomy
- Výmena kolostomického vrecka | Irigace kolostomie | Relaparotomy after right hemicolectomy
- Výměna kolostomického sáčku | Colostomy bag change | Ošetrenie kolostómie
- Koloskopie přes kolostomii | Colonoscopy via colostomy | Revize rány po hemikolektomii
- Gastroskopia po gastrektómii | Wound washout after colectomy
- Výměna stomické pomůcky - kolostomie | Drenáž abscesu po resekci sigmatu | Ileostomy review
- CT drenáž po hemikolektomii | Resutura laparotomie po Hartmannově operaci

# breast
+ Odstranění fibroadenomu | Removal of breast lump | Reincize abscesu prsu
+ Aspiration of breast abscess | Excision biopsy of breast lump
+ Exstirpace fibroadenomu levého prsu | I&D L breast abscess | Incize a drenáž abscesu pravého prsu
- Převaz abscesu prsu | Preväz po incízii abscesu prsníka | Breast abscess dressing change
- USS of breast lump | Kontrola po exstirpácii fibroadenómu
- Core biopsy result, fibroadenoma follow-up

# regional_anaesthesia
+ Spinální anestezie po neúspěšné epidurální punkci | Extrakce cizího tělesa v Oberstově anestezii
+ Ablace nehtu v Oberstově anestezii | Nail removal under ring block
+ Axilární blok pod UZ kontrolou | Odstránenie nechta v zvodovej anestézii
+ Failed spinal anaesthesia, epidural anaesthesia | Dressing change under nerve block
+ Oberst II. prstu | US-guided fascia iliaca block | Spinál, SAB L3/4 | Interscalene block + GA
+ Epidural after failed spinal, epidural anaesthesia L2/3 | Ring block + wedge resection
+ Popliteální blok pod UZ
- Neúspěšná spinální anestezie, CA | Attempted axillary block | Failed spinal anaesthesia
- Pokus o spinální anestezii | Neúspešná epidurálna anestézia | Zrušení epidurální analgezie
- Removal of nerve block catheter | Spinal anaesthesia (failed), converted to GA
- Axilární blok, bez efektu, neúspěšný | SAB - nezdařilo se, CA
- Blood patch after spinal anaesthesia | Epidural anaesthesia attempted, abandoned

# joint_aspiration
+ Punkce kolena pod UZ kontrolou | Knee aspiration with removal of 60 ml | Repunkcia kolena
+ Punkce kolena po TEP | Punkce P kolena, 40 ml | Aspiration and injection of R knee
+ Punkcia kolena s odstránením 50 ml výpotku | Punkce kolene vlevo + obstřik
+ L knee aspiration, 60 ml removed | Punkcia ľavého kolena, hemartros 70 ml
- Attempted knee aspiration | Neúspěšná punkce kyčle | Failed hip aspiration
- Hip aspiration, unsuccessful | Punkcia ramena, bez úspechu | Punkce kyčle neprovedena

# assist_cavity_injuries
+ Relaparotomie, sutura jater | Trauma laparotomy and liver packing | Revízia pre poranenie sleziny
+ Laparotomie, splenektomie pro poranění sleziny | Trauma laparotomy + packing
+ Sutura jater a bránice po bodném poranění
- FAST scan for abdominal trauma | Převaz po poranění břicha | CT for blunt abdominal trauma
- Převaz po laparotomii pro trauma

# assist_limb_injuries
+ Extrakce kovu a reosteosyntéza | Revision ACL reconstruction | Removal of ex-fix and ORIF
+ OS klíčku LCP dlahou | IM nail R femur | Spanning ex-fix L knee | ORIF olecranon (TBW)
- Extrakce PFN | Sejmutí zevního fixátoru | Screw removal after ACL reconstruction
- Extrakce ZF a K-drátů | Removal of syndesmosis screw post ORIF | Pin site care, ex-fix

# assist_neck
+ Chirurgická tracheostomie, výměna NGS | Revision tracheostomy
+ Totalizácia, hemityreoidektómia vľavo | Retracheostomie | Completion thyroidectomy
+ Revize po strumektomii, tracheostomie | Tracheostomy after failed intubation
+ Punkční tracheostomie pod bronchoskopickou kontrolou | Totální tyreoidektomie s odstraněním uzlin
+ Total thyroidectomy with removal of central nodes | TTE + neuromonitoring, totální strumektomie
+ Perc tracheostomy | Hemithyreoidektomie vlevo | Surgical tracheostomy for failed extubation
+ Dilatační tracheostomie | Total thyroidectomy + central neck dissection
- Change of tracheostomy tube | Dekanylácia tracheostómie | Neck re-exploration after thyroidectomy
- Převaz tracheostomie | Výměna tracheostomické kanyly | Výmena tracheostomickej kanyly
- Tracheostomy tube change | Tracheostomy decannulation | Uzávěr tracheostomie
- Closure of tracheostomy | Zrušenie tracheostómie | Revize krvácení po strumektomii
- Evacuation of haematoma after thyroidectomy | Bronchoscopy via tracheostomy
- Revízia po totálnej tyreoidektómii | Tracheostomie - výměna kanyly | Tracheostomy downsizing
- Laryngoskopia po tyreoidektómii | Toaleta tracheostomie | Tracheostomy, tube change
- Revize pro krvácení po hemityreoidektomii | Tracheostomy change`;
