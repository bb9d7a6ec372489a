export const GYNAECOLOGY_WORDINGS = `
# spontaneous_delivery
+ Spontánní porod po císařském řezu | Spontánny pôrod, manuálna lýza placenty
+ SVD and manual removal of placenta | Spontaneous vaginal delivery after failed ventouse
+ Spont. porod záhlavím, epiziotomie, sutura | NVD + 2nd degree tear repair
+ Spontánní porod po indukci | SVD, intact perineum | Spontánny pôrod koncom panvovým
+ Spontánní porod záhlavím, ruptura I. st. | SVD after induction
- Manual removal of placenta after SVD | Perineal repair after spontaneous delivery
- Sutura hráze po spontánním porodu | EUA for PPH following SVD | RCUI po spont. porodu
- Revize hrdla po spontánním porodu

# caesarean_section
+ Plánovaný SC pro stav po SC | Cisársky rez po neúspešnej indukcii | LSCS after failed forceps
+ LSCS for scar dehiscence | Iterativní SC | Repeat caesarean section | Neúspěšný VEX, akutní SC
+ Emergency caesarean for failed induction | Císařský řez po předchozím císařském řezu
+ SC + sterilizácia | LSCS with removal of cerclage | SC po SC | Akutní s.c. pro hypoxii plodu
+ Cat 2 EMCS | Elective LSCS + BTL | EMCS (failed forceps) | LSCS - failed induction
+ SC pro nepostupující porod | St.p. SC, iterativní SC | SC pre polohu koncom panvovým
+ Cat 1 LSCS for cord prolapse
- Relaparotómia po SC | Wound debridement after caesarean section | VEX po SC
- Spontánní porod po SC | Vaginálny pôrod po SC | Vaginal birth after caesarean section
- Revize po SC | Relaparotomy after LSCS | Resutura rány po sectio caesarea
- Excision of C-section scar | Resekce jizvy po SC | Odstranění stehů po SC
- Spinal anaesthesia for caesarean section | SVD after previous LSCS | VBAC (previous LSCS)
- Spontánny pôrod, st. p. SC | Evakuace hematomu po akutním SC | Ventouse, previous caesarean
- Převaz po císařském řezu | Forceps delivery (previous LSCS) | B-Lynch relaparotomie po SC

# postpartum_exploration
+ Manual removal of placenta | Spontánní porod a manuální lýze placenty | VEX, RCUI po pôrode
+ Manuální lýza placenty + RCUI | MROP in theatre | RCUI po porodu pro rezidua
+ MROP + repair of tear
- Attempted manual removal of placenta | Manual removal of placenta, abandoned

# gynaecological_ultrasound
+ Extrakce IUD, gynekologický UZ | Kontrolní gynekologický ultrazvuk | IUD removal and TVUS | TVUS
+ Vaginální UZ, kontrola polohy IUD | TV USG | Gyn. UZ + stěr
- Extrakce IUD | UZ prsů

# obstetric_ultrasound
+ Kontrolní UZ plodu | Failed ECV, growth scan | Repeat anomaly scan | UZ biometrie + flow
+ Growth scan and Dopplers | UZ screening II. trimestr | Anomaly scan 20/40
- Pokus o zevní obrat plodu | CTG | Growth scan not done

# hysteroscopy_curettage
+ Hysteroskopie s odstraněním reziduí | Hysteroscopy and removal of lost IUD
+ Hysteroskopická extrakce IUD | Hysteroscopic removal of polyp | HSK s odstránením polypu
+ Rehysteroskopie | Failed hysteroscopy, D&C | Kontrolní hysteroskopie
+ Hysteroscopy after failed IUD removal | Dg. HSK + kyretáž | Hysteroscopy, polypectomy, Mirena
+ Operační HSK, ablace polypu | Hysteroscopy D&C | HSK + separovaná abraze
- Hysteroscopy abandoned | Neúspěšný pokus o HSK | Pokus o hysteroskopii | Neúspešná hysteroskopia
- Failed hysteroscopy | Abandoned hysteroscopy | Laparoskopie pro perforaci po hysteroskopii
- HSK - nezdařila se pro stenózu hrdla | Hysteroscopy, abandoned due to pain
- Hysteroscopy for PMB abandoned | Outpatient hysteroscopy - failed, cervical stenosis

# first_trimester_evacuation
+ Repeat ERPC | UPT + zavedení IUD | Vacuum aspiration after failed medical abortion
+ Extrakce IUD a miniinterrupce | Vakuumaspirace po farmakologické interrupci | RCUI po interrupci
+ UUT do 8. týdne | SMM under GA | RCUI pro missed abort | MVA under LA | UPT pod UZ kontrolou
+ ERPC under ultrasound scan guidance
- Farmakologická interrupce | Farmakologické UPT | Medikamentózna interrupcia | Kontrola po UPT
- Medical management of miscarriage | UZ po UPT | Kontrolní UZ po interrupci

# adnexal_laparoscopy
+ LSK adnexektomie s extrakcí v endobagu | Laparoscopic salpingectomy and removal of IUD
+ Laparoskopie, adnexektomie, odstranění IUD | Laparoscopic salpingectomy after failed methotrexate
+ LSK, salpingektomie l. dx. pro GEU | Lap BSO | Laparoskopická adnexektomie vlevo
+ Lap L salpingectomy for ectopic | LSK enukleace cysty ovaria vpravo
+ Laparoscopy + right salpingectomy
- Attempted laparoscopic sterilisation | Laparotomy after laparoscopic salpingectomy
- Převaz po LSK adnexektomii | Laparoscopic sterilisation, abandoned

# operative_delivery
+ VEX po neúspěšném tlačení | Ventouse delivery and manual removal of placenta
+ Failed ventouse, forceps delivery | Neúspěšný VEX a klešťový porod
+ Forceps delivery after failed ventouse | Vakuumextrakce, sutura epiziotomie
+ VEX (Kiwi) + epiziotomie | Neville Barnes forceps delivery | Failed ventouse then forceps delivery
+ Kiwi delivery | Vakuumextrakce pro hypoxii plodu | Forceps after failed Kiwi
- Neúspešná vákuumextrakcia, SC | Failed forceps delivery | Failed ventouse, emergency LSCS
- Neúspěšný VEX, akutní SC | Pokus o vákuumextrakciu | SC po neúspěšné vakuumextrakci
- Attempted forceps delivery | Caesarean section after failed instrumental delivery
- Sutura hráze po VEX | Perineal repair after forceps delivery | Ventouse, failed, proceeded to LSCS
- VEX neúspěšný, SC | Trial of ventouse, unsuccessful, EMCS | Pokus o VEX, SC
- VEX - neúspešný, sekcia`;
