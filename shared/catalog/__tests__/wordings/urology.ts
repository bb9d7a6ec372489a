export const UROLOGY_WORDINGS = `
# cystoscopy
+ Cystoskopie s extrakcí JJ stentu | Cystoscopic stent removal | Kontrolná cystoskopia
+ Cystoskopie po TURBT | Cystoscopy and failed stent insertion
+ Cystoscopy for failed catheterisation
- Pokus o cystoskopii | Failed flexible cystoscopy | Neúspešná cystoskopia

# pyelography_stent
+ Extrakce JJ a zavedení JJ stentu | Ureteric stent exchange | Zavedenie JJ stentu po neúspešnej URS
+ Výměna JJ stentu | JJ stent exchange | Extrakce stentu a ascendentní pyelografie
+ URS, zavedenie JJ stentu | Stent removal with retrograde pyelogram
+ Ascendentní pyelografie, neúspěšné zavedení JJ stentu
- Unsuccessful ureteric stent insertion | Neúspěšná výměna JJ | Extrakcia JJ stentu
- Removal of ureteric stent | Pokus o zavedení JJ stentu | Failed JJ stent insertion
- Neúspešné zavedenie DJ stentu, punkčná nefrostómia | Nephrostomy after failed ureteric stenting

# epicystostomy
+ Neúspěšná katetrizace, punkční epicystostomie
+ Suprapubic catheter insertion after failed urethral catheter
+ Punkčná epicystostómia pod USG kontrolou | Odstranění PMK a založení epicystostomie
- Výměna punkční epicystostomie | Zrušení punkční epicystostomie | Suprapubic cystostomy tube change
- Removal of suprapubic cystostomy | Pokus o založenie epicystostómie
- Attempted suprapubic catheterisation

# prostate_biopsy
+ Rebiopsie prostaty | Repeat prostate biopsy | Biopsia prostaty pod USG kontrolou
- Abandoned TRUS biopsy | Catheterisation after prostate biopsy

# nephrostomy
+ Punkčná nefrostómia po neúspešnom stentovaní | Stent removal, percutaneous nephrostomy
+ Neúspešné zavedenie DJ stentu, punkčná nefrostómia
+ Percutaneous nephrostomy after failed stenting | Punkční nefrostomie pod UZ kontrolou
+ Výměna PCN vlevo, založení nefrostomie vpravo
- Výmena perkutánnej nefrostómie | Change of PCN | Odstranění PCN | Výměna punkční nefrostomie
- Výmena PCN | PCN exchange | Percutaneous nephrostomy tube change | Extrakce PCN
- Removal of percutaneous nephrostomy | Zrušení perkutánní nefrostomie | Proplach PCN | PCN ex
- Pokus o punkční nefrostomii | Failed nephrostomy insertion | Nephrostogram via PCN

# ureteroscopy
+ URS s extrakcí stentu po LERV | fURS + výměna stentu | Ureteroscopy with basket removal of stone
+ URS s extrakcí konkrementu | Ureteroscopic stone removal | Extrakcia JJ stentu, URS | Re-URS
+ URS po neúspěšné LERV | Ureteroscopy after failed ESWL
- Neúspešná URS | JJ removal post URS | Pokus o URS, zavedení JJ stentu | Failed ureteroscopy
- Extrakce JJ stentu po URS | Stent removal after ureteroscopy | Odstránenie stentu po ureteroskopii

# transurethral_bladder
+ Re-TURBT | Cystolitotrypse s odstraněním fragmentů | TURBT + výměna JJ stentu | reTURB
- Cystoskopie po TURBT | Check cystoscopy after TURBT | Instilace mitomycinu po TURB
- Post-TURBT mitomycin instillation

# external_genitalia
+ Cirkumcize a odstranění kondylomat | Redo orchidopexy | Recirkumcize | Revision circumcision
+ Genital wart removal | Revize skrota po operaci hydrokély | Orchiektómia a implantácia protézy
+ Reduction of paraphimosis and dorsal slit
- Preväz po orchiektómii | Wound check after circumcision | Převaz po cirkumcizi
- Kontrola po obriezke | Suture removal after orchidectomy | Spermiogram po vazektomii
- Post-vasectomy semen analysis`;
