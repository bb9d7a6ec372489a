export const UROLOGY_WORDINGS = `
# cystoscopy
+ Cystoskopie s extrakcí JJ stentu | Cystoscopic stent removal | Kontrolná cystoskopia
+ Cystoskopie po TURBT | Cystoscopy and failed stent insertion
+ Cystoscopy for failed catheterisation | Flexi cysto + stent removal | CSK, extrakce stentu
+ Rigid cystoscopy + biopsy | Post-TURBT cystoscopy | Cystoskopia + biopsia
+ Cystoscopy and removal of JJ stent
- Pokus o cystoskopii | Failed flexible cystoscopy | Neúspešná cystoskopia
- Cystoskopie, neúspěšná pro strikturu | Flexi cystoscopy - not tolerated, abandoned

# pyelography_stent
+ Extrakce JJ a zavedení JJ stentu | Ureteric stent exchange | Zavedenie JJ stentu po neúspešnej URS
+ Výměna JJ stentu | JJ stent exchange | Extrakce stentu a ascendentní pyelografie
+ URS, zavedenie JJ stentu | Stent removal with retrograde pyelogram
+ Ascendentní pyelografie, neúspěšné zavedení JJ stentu | Cystoscopy, RPG and L JJ stent
+ Zavedení DJ stentu vlevo | Removal and reinsertion of JJ stent | JJ stent l. dx.
+ Výmena DJ stentu vľavo | URS + JJ | Ascendentní UPG + JJ stent vlevo | Bilateral JJ stent change
- Unsuccessful ureteric stent insertion | Neúspěšná výměna JJ | Extrakcia JJ stentu
- Removal of ureteric stent | Pokus o zavedení JJ stentu | Failed JJ stent insertion
- Neúspešné zavedenie DJ stentu, punkčná nefrostómia | Nephrostomy after failed ureteric stenting
- Zavedenie JJ stentu, neúspešne | Cystoskopie + extrakce JJ | Flexi + JJ stent removal | JJ ex
- ESWL, JJ in situ | Cystoscopy and removal of JJ stent | JJ stent - nelze zavést

# epicystostomy
+ Neúspěšná katetrizace, punkční epicystostomie
+ Suprapubic catheter insertion after failed urethral catheter
+ Punkčná epicystostómia pod USG kontrolou | Odstranění PMK a založení epicystostomie
+ Založení punkční epicystostomie pro retenci | SPC insertion under US | Epicystostomie pod UZ
+ Failed urethral catheter, SPC | Punkční epicystostomie 14 Ch
- Výměna punkční epicystostomie | Zrušení punkční epicystostomie | Suprapubic cystostomy tube change
- Removal of suprapubic cystostomy | Pokus o založenie epicystostómie
- Attempted suprapubic catheterisation | Výměna PMK a punkční epicystostomie
- Punkčná epicystostómia, výmena | SPC change | Proplach epicystostomie | Blocked SPC, flushed
- Výmena epicystostómie a PMK

# prostate_biopsy
+ Rebiopsie prostaty | Repeat prostate biopsy | Biopsia prostaty pod USG kontrolou
+ TRUS + biopsie prostaty 12 vzorků | LA transperineal prostate biopsies
+ MRI fusion prostate biopsy
- Abandoned TRUS biopsy | Catheterisation after prostate biopsy | Prostate biopsy cancelled
- Sepse po biopsii prostaty

# nephrostomy
+ Punkčná nefrostómia po neúspešnom stentovaní | Stent removal, percutaneous nephrostomy
+ Neúspešné zavedenie DJ stentu, punkčná nefrostómia
+ Percutaneous nephrostomy after failed stenting | Punkční nefrostomie pod UZ kontrolou
+ Výměna PCN vlevo, založení nefrostomie vpravo | PCN l. dx. pod UZ
+ Bilateral nephrostomy insertion | Nefrostomie vlevo pro hydronefrózu
+ L nephrostomy + antegrade stent | JJ neúspěšně, nefrostomie vpravo
- Výmena perkutánnej nefrostómie | Change of PCN | Odstranění PCN | Výměna punkční nefrostomie
- Výmena PCN | PCN exchange | Percutaneous nephrostomy tube change | Extrakce PCN
- Removal of percutaneous nephrostomy | Zrušení perkutánní nefrostomie | Proplach PCN | PCN ex
- Pokus o punkční nefrostomii | Failed nephrostomy insertion | Nephrostogram via PCN | PCN, výměna
- Removal of JJ stent and PCN | Antegrade stent via nephrostomy | Výměna nefrostomie bilat.
- Uzavření nefrostomie | Nephrostomy exchange | Extrakce nefrostomie po PEK

# ureteroscopy
+ URS s extrakcí stentu po LERV | fURS + výměna stentu | Ureteroscopy with basket removal of stone
+ URS s extrakcí konkrementu | Ureteroscopic stone removal | Extrakcia JJ stentu, URS | Re-URS
+ URS po neúspěšné LERV | Ureteroscopy after failed ESWL | URS + laser + JJ
+ fURS s odstránením konkrementu | Semirigidní URS, litotrypse | URS and stent removal
+ L URS + laser lithotripsy + stent
- Neúspešná URS | JJ removal post URS | Pokus o URS, zavedení JJ stentu | Failed ureteroscopy
- Extrakce JJ stentu po URS | Stent removal after ureteroscopy | Odstránenie stentu po ureteroskopii
- URS, abandoned, stent inserted | Extrakce stentu po flexibilní URS | URS neúspěšná, JJ
- Stent removal s/p URS

# transurethral_bladder
+ Re-TURBT | Cystolitotrypse s odstraněním fragmentů | TURBT + výměna JJ stentu | reTURB
+ TURBT + MMC | TUR-B, fulgurace | TURT + instilace MMC | TURB pro recidivu
- Cystoskopie po TURBT | Check cystoscopy after TURBT | Instilace mitomycinu po TURB
- Post-TURBT mitomycin instillation | Výplach tamponády po TURB | BCG instillation following TURBT
- Clot evacuation post TURBT | Cystoskopie 3 měsíce po TURB

# external_genitalia
+ Cirkumcize a odstranění kondylomat | Redo orchidopexy | Recirkumcize | Revision circumcision
+ Genital wart removal | Revize skrota po operaci hydrokély | Orchiektómia a implantácia protézy
+ Reduction of paraphimosis and dorsal slit | Cirkumcize pro fimózu
+ Scrotal exploration + bilateral fixation | Operace hydrokély dle Winkelmanna | Frenuloplastika
+ Radical orchidectomy L | Obřízka v LA | Vasectomy, bilateral
- Preväz po orchiektómii | Wound check after circumcision | Převaz po cirkumcizi
- Kontrola po obriezke | Suture removal after orchidectomy | Spermiogram po vazektomii
- Post-vasectomy semen analysis | Reduction of paraphimosis | Stavění krvácení po cirkumcizi
- Circumcision - postponed | Evakuace hematomu po orchiektomii`;
