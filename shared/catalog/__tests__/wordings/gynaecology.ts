export const GYNAECOLOGY_WORDINGS = `
# spontaneous_delivery
+ Spontánní porod po císařském řezu | Spontánny pôrod, manuálna lýza placenty
+ SVD and manual removal of placenta | Spontaneous vaginal delivery after failed ventouse
- Manual removal of placenta after SVD | Perineal repair after spontaneous delivery

# caesarean_section
+ Plánovaný SC pro stav po SC | Cisársky rez po neúspešnej indukcii | LSCS after failed forceps
+ LSCS for scar dehiscence | Iterativní SC | Repeat caesarean section | Neúspěšný VEX, akutní SC
+ Emergency caesarean for failed induction | Císařský řez po předchozím císařském řezu
+ SC + sterilizácia | LSCS with removal of cerclage | SC po SC
- Relaparotómia po SC | Wound debridement after caesarean section | VEX po SC
- Spontánní porod po SC | Vaginálny pôrod po SC | Vaginal birth after caesarean section
- Revize po SC | Relaparotomy after LSCS | Resutura rány po sectio caesarea
- Excision of C-section scar | Resekce jizvy po SC | Odstranění stehů po SC
- Spinal anaesthesia for caesarean section | SVD after previous LSCS

# postpartum_exploration
+ Manual removal of placenta | Spontánní porod a manuální lýze placenty | VEX, RCUI po pôrode
- Attempted manual removal of placenta

# gynaecological_ultrasound
+ Extrakce IUD, gynekologický UZ | Kontrolní gynekologický ultrazvuk | IUD removal and TVUS
- Extrakce IUD

# obstetric_ultrasound
+ Kontrolní UZ plodu | Failed ECV, growth scan | Repeat anomaly scan
- Pokus o zevní obrat plodu

# hysteroscopy_curettage
+ Hysteroskopie s odstraněním reziduí | Hysteroscopy and removal of lost IUD
+ Hysteroskopická extrakce IUD | Hysteroscopic removal of polyp | HSK s odstránením polypu
+ Rehysteroskopie | Failed hysteroscopy, D&C | Kontrolní hysteroskopie
+ Hysteroscopy after failed IUD removal
- Hysteroscopy abandoned | Neúspěšný pokus o HSK | Pokus o hysteroskopii | Neúspešná hysteroskopia
- Failed hysteroscopy | Abandoned hysteroscopy | Laparoskopie pro perforaci po hysteroskopii

# first_trimester_evacuation
+ Repeat ERPC | UPT + zavedení IUD | Vacuum aspiration after failed medical abortion
+ Extrakce IUD a miniinterrupce | Vakuumaspirace po farmakologické interrupci | RCUI po interrupci
- Farmakologická interrupce | Farmakologické UPT | Medikamentózna interrupcia | Kontrola po UPT

# adnexal_laparoscopy
+ LSK adnexektomie s extrakcí v endobagu | Laparoscopic salpingectomy and removal of IUD
+ Laparoskopie, adnexektomie, odstranění IUD | Laparoscopic salpingectomy after failed methotrexate
- Attempted laparoscopic sterilisation | Laparotomy after laparoscopic salpingectomy

# operative_delivery
+ VEX po neúspěšném tlačení | Ventouse delivery and manual removal of placenta
+ Failed ventouse, forceps delivery | Neúspěšný VEX a klešťový porod
+ Forceps delivery after failed ventouse | Vakuumextrakce, sutura epiziotomie
- Neúspešná vákuumextrakcia, SC | Failed forceps delivery | Failed ventouse, emergency LSCS
- Neúspěšný VEX, akutní SC | Pokus o vákuumextrakciu | SC po neúspěšné vakuumextrakci
- Attempted forceps delivery | Caesarean section after failed instrumental delivery
- Sutura hráze po VEX | Perineal repair after forceps delivery`;
