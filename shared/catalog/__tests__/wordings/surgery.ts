export const SURGERY_WORDINGS = `
# wounds
+ Sutura tržné rány bérce s převazem | Wound debridement with dressing change
+ Excízia rany, extrakcia triesky | Secondary wound suture after VAC removal
+ Revize rány, evakuace hematomu | Resutura rány po dehiscenci
+ Odstranění cizího tělesa a sutura rány | Revízia rany s odstránením cudzieho telesa
+ Wound exploration with removal of foreign body | Naložení VAC | Výměna VAC, débridement rány
+ VAC removal and secondary wound suture | Odstránenie stehov, resutúra rany
+ Převaz a débridement rány | Výmena VAC systému
- Převaz infikované tržné rány | Stitches removed from facial laceration
- Vytiahnutie stehov z tržnej rany | Odstranění stehů z tržné rány | Vybratie stehov z reznej rany
- Převaz tržné rány | Preväz tržnej rany | Kontrola kousné rány
- Suture removal from scalp laceration | Removal of staples from scalp laceration | Sejmutí VAC
- Zrušenie VAC | VAC removal | Extrakce stehů z řezné rány

# hand
+ Odstránenie ganglia zápästia | Removal of K-wire from middle finger | Revize rány ruky po kousnutí
+ Revize rány po kousnutí na ruce | Extrakce cizího tělesa z ruky
+ Removal of foreign body from thumb | Revision carpal tunnel release | Reoperace karpálního tunelu
+ Převaz ruky, reincize panaritia | Ablácia nechta palca ruky | Sutura rány ruky, sádrová dlaha
+ Fingertip laceration repair and dressing
- Převaz flegmóny ruky | Wound check left hand | Sadrová dlaha ruky | Převaz ruky
- Preväz popáleniny ruky | Odstranění stehů z dlaně | Sádrová fixace ruky | Sejmutí sádry z ruky
- Dressing change left hand | Thumb spica cast | Suture removal right hand
- Kontrola po incizi panaritia | IV cannula left hand | Kanylácia žily na ruke

# central_venous_catheter
+ Rekanylace CŽK po extrakci infikovaného katétru | CVK cez v. jugularis, RTG kontrola polohy
+ Left subclavian CVC + arterial line removal | Zavedení CŽK po odstranění portu
+ Odstranění CŽK a zavedení nového CŽK | Extrakcia CVK, kanylácia v. subclavia l. dx.
+ Central line removal; central line insertion | Výměna CŽK po vodiči | CVC exchange over guidewire
+ Zavedení CŽK pod UZ kontrolou | Zavedenie CVK na druhý pokus | Central line on second attempt
+ Failed subclavian line, right IJ central line | Pokus o CŽK vpravo, CŽK vlevo
+ Re-site of central line | Central line for failed peripheral access
+ CVC after failed peripheral cannulation
- Vybratie CVK | Removal of right IJ central line | Extrakcia CVK z v. femoralis
- Failed right IJ central line | Neúspěšná kanylace v. jugularis | Odstranění CŽK | Odstránenie CVK
- Extrakce CŽK | Vytažení CŽK | Vytiahnutie CVK | Zrušení CŽK | CŽK ex | Central line removal
- Removal of a central venous catheter | CVC removed | Převaz CŽK | Preväz CVK
- Central line dressing change | Proplach CŽK | Pokus o zavedení CŽK
- Neúspešná kanylácia v. subclavia | Attempted central line | Failed CVC insertion
- Unsuccessful central line insertion | CVK (neúspešný pokus) | CŽK, neúspěšný pokus
- Central line, failed | Odstranění PMK a CŽK

# chest_drainage
+ Hrudní drenáž po neúspěšné punkci | Chest drain for recurrent pneumothorax after removal
+ Výmena drénu, drenáž hrudníka | Chest drain removal; chest drain insertion
+ Removal and reinsertion of chest drain | Redrenáž hrudníku | Pleurální punkce pod UZ kontrolou
+ Neúspešná pleurálna punkcia, hrudná drenáž | Chest drain exchange
+ Thoracentesis with removal of 1200 ml | Pleurální punkce s odstraněním 800 ml výpotku
+ Chest drain after failed aspiration | Extrakce drénu + nová hrudní drenáž
+ Insertion and removal of chest drain
- Left chest drain removal | Zrušenie drenáže hrudníka | Ukončení drenáže hrudníku
- Unsuccessful pleural aspiration | Chest drain clamping | Chest drain removal
- Removal of intercostal drain | Removal of a chest drain | Chest drain removed
- Odstranění hrudního drénu | Zrušení hrudní drenáže | Ukončení hrudní drenáže | Hrudná drenáž ex
- Chest drain flush | Chest drain dressing change | Talc pleurodesis via chest drain
- Chest drain repositioning | Attempted thoracentesis | Failed pleural tap
- Pokus o pleurální punkci | Pokus o drenáž hrudníka

# superficial_lesions
+ Odstranění ateromu | Removal of sebaceous cyst | Reexcize névu | Incize abscesu a výměna drénu
+ Převaz, reincize furunklu | Incision and drainage of back abscess
+ Exstirpácia aterómu + excízia névu
- Převaz po incizi furunklu | Preväz karbunkulu | Odstranění stehů po exstirpaci ateromu
- Suture removal after lipoma excision | Dressing change of carbuncle
- Dressing change after incision and drainage | Incision and drainage of peritonsillar abscess

# hernia
+ Repozice kýly a plastika dle Lichtensteina | Redo umbilical hernia repair
+ IPOM s extrakciou sieťky | Plastika kýly v jizvě po apendektomii
+ Reoperace recidivující tříselné kýly | Recurrent inguinal hernia repair
+ Extrakce síťky a plastika kýly v jizvě | Mesh removal and incisional hernia repair
+ TAPP konvertovaná na Lichtenstein | LCHE + plastika pupeční kýly
+ Incisional hernia repair with mesh removal | Hernioplastika s odstránením starej sieťky
- Drenáž seromu po plastice kýly | Seroma aspiration after hernia repair | Preväz po hernioplastike
- Extrakce síťky po hernioplastice | Odstránenie sieťky po hernioplastike
- Mesh removal after hernia repair | Removal of infected hernia mesh | Revize rány po plastice kýly
- Evakuácia hematómu po hernioplastike | Punkce seromu po IPOM | Manuální repozice kýly
- Repozícia prietrže | Manual reduction of inguinal hernia | Operácia hernie disku L4/5

# appendectomy
+ APPE po konzervativní léčbě infiltrátu | Laparoscopic appendicectomy and washout
+ Laparoskopická apendektomie s konverzí | Revize dutiny břišní, APPE | Interval appendicectomy
+ Appendectomy after failed conservative treatment | Apendektómia a odstránenie drénu
+ Stump appendectomy
- Relaparotomie po APPE | Laparoscopic washout after appendectomy
- Abscess drainage following appendicectomy | Revize po apendektomii | Relaparoskopia po APPE
- Drenáž abscesu po laparoskopické apendektomii | Drainage of post-appendectomy abscess
- Washout after appendicectomy | Převaz po APPE

# varicose_veins
+ Reoperace varixů LDK | Redo saphenofemoral ligation | Rekrosektómia | EVLA + flebektomie
- Převaz po EVLA | Kontrolní UZ po EVLA | Revízia slabiny po krosektómii | Duplex scan after EVLT

# laparoscopy
+ Relaparoskopie, laváž | Laparoskopická extrakce cizího tělesa
+ Laparoscopic removal of gastric band | Diagnostická laparoskopie, konverze, resekce ilea
+ Laparoskopická revize po LCHE
- Laparotomie po LCHE | Revize rány po laparoskopii
- Plastika kýly v jizvě po laparoskopické cholecystektomii
- Laparotomy after laparoscopic cholecystectomy | Lichtenstein pre recidívu po TAPP

# amputation
+ Reamputace ve stehně | Revision of BKA to above knee amputation | Amputácia prsta a nekrektómia
- Převaz pahýlu po stehenní amputaci | Dressing change of BKA stump
- Nekrektomie po transmetatarzální amputaci | Debridement after toe amputation
- Preväz po exartikulácii palca

# anus
+ Rektoskopie s extrakcí cizího tělesa | Removal of thrombosed haemorrhoid
+ Výměna setonu, anoskopie | Revízia análnej fistuly | Kontrolní rektoskopie
- Převaz po incizi perianálního abscesu | Preväz periproktálneho abscesu
- Perianal abscess dressing change | Pokus o rektoskopii | Attempted proctoscopy

# pilonidal_sinus
+ Reexcize pilonidálního sinu | Removal of pilonidal sinus
+ Excízia pilonidálneho sínusu a Limbergov lalok
- Převaz po excizi pilonidálního sinu | Pilonidal wound dressing change
- Vybratie stehov po Karydakisovej plastike

# joint_injuries
+ Sejmutí sádry, naložení ortézy | Cast removal and splint application | Repozice luxace TEP kyčle
+ Nekrvavá repozice luxace lokte | Repozícia luxácie ramena pod RTG kontrolou
+ Removable splint application
- Otevřená repozice luxace lokte | Otvorená repozícia luxácie ramena
- Open reduction of hip dislocation | Krvavá repozice luxace ramene | Failed shoulder reduction
- Neúspěšná repozice luxace ramene | Removal of strapping | Kontrola po distorzi hlezna
- Sejmutí ortézy po distorzi kolena

# tendon
+ Resutura šlachy flexoru | Revision flexor tendon repair | Revízia rany a sutúra šľachy
+ Extrakce střepu, sutura extenzoru
- Tenolysis after flexor tendon repair | Suture removal after tendon repair
- Převaz po poranění šlachy

# conservative_fractures
+ Sejmutí sádry a nová sádrová fixace | Přesádrování | Výměna sádrové fixace, repozice, sádra
+ Change of plaster cast | Zavřená repozice zlomeniny pod RTG kontrolou
+ Backslab removal and cast application
- Plaster cast removal | Removal of backslab | Sádra ex | Zrušení skeletální trakce
- Removal of skeletal traction | Sejmutí sádrové fixace | Zloženie sadry
- Zavřená repozice zlomeniny s osteosyntézou
- Closed reduction of distal radius with K-wire fixation | Zavřená repozice zlomeniny a osteosyntéza
- Zatvorená repozícia zlomeniny, osteosyntéza
- Closed reduction of fracture and percutaneous pinning

# stomach_bowel
+ Zanoření kolostomie po Hartmannově operaci | Refashioning of ileostomy
+ Sutura střeva po koloskopii | Sigmoid resection with on-table colonoscopy | Zrušení ileostomie
+ Colostomy reversal | Revize kolostomie | Enterotomie s extrakcí konkrementu
+ Gastrotomy with removal of foreign body | Relaparotomie po hemikolektomii, založení ileostomie
+ Reversal of Hartmann procedure | Ileostomy closure after colectomy
- Výmena kolostomického vrecka | Irigace kolostomie | Relaparotomy after right hemicolectomy
- Výměna kolostomického sáčku | Colostomy bag change | Ošetrenie kolostómie
- Koloskopie přes kolostomii | Colonoscopy via colostomy | Revize rány po hemikolektomii
- Gastroskopia po gastrektómii | Wound washout after colectomy

# breast
+ Odstranění fibroadenomu | Removal of breast lump | Reincize abscesu prsu
+ Aspiration of breast abscess | Excision biopsy of breast lump
- Převaz abscesu prsu | Preväz po incízii abscesu prsníka | Breast abscess dressing change

# regional_anaesthesia
+ Spinální anestezie po neúspěšné epidurální punkci | Extrakce cizího tělesa v Oberstově anestezii
+ Ablace nehtu v Oberstově anestezii | Nail removal under ring block
+ Axilární blok pod UZ kontrolou | Odstránenie nechta v zvodovej anestézii
+ Failed spinal anaesthesia, epidural anaesthesia | Dressing change under nerve block
- Neúspěšná spinální anestezie, CA | Attempted axillary block | Failed spinal anaesthesia
- Pokus o spinální anestezii | Neúspešná epidurálna anestézia | Zrušení epidurální analgezie
- Removal of nerve block catheter

# joint_aspiration
+ Punkce kolena pod UZ kontrolou | Knee aspiration with removal of 60 ml | Repunkcia kolena
+ Punkce kolena po TEP
- Attempted knee aspiration | Neúspěšná punkce kyčle | Failed hip aspiration

# assist_cavity_injuries
+ Relaparotomie, sutura jater | Trauma laparotomy and liver packing | Revízia pre poranenie sleziny
- FAST scan for abdominal trauma | Převaz po poranění břicha

# assist_limb_injuries
+ Extrakce kovu a reosteosyntéza | Revision ACL reconstruction | Removal of ex-fix and ORIF
- Extrakce PFN | Sejmutí zevního fixátoru | Screw removal after ACL reconstruction

# assist_neck
+ Chirurgická tracheostomie, výměna NGS | Revision tracheostomy
+ Totalizácia, hemityreoidektómia vľavo | Retracheostomie | Completion thyroidectomy
+ Revize po strumektomii, tracheostomie | Tracheostomy after failed intubation
+ Punkční tracheostomie pod bronchoskopickou kontrolou | Totální tyreoidektomie s odstraněním uzlin
+ Total thyroidectomy with removal of central nodes
- Change of tracheostomy tube | Dekanylácia tracheostómie | Neck re-exploration after thyroidectomy
- Převaz tracheostomie | Výměna tracheostomické kanyly | Výmena tracheostomickej kanyly
- Tracheostomy tube change | Tracheostomy decannulation | Uzávěr tracheostomie
- Closure of tracheostomy | Zrušenie tracheostómie | Revize krvácení po strumektomii
- Evacuation of haematoma after thyroidectomy | Bronchoscopy via tracheostomy
- Revízia po totálnej tyreoidektómii`;
