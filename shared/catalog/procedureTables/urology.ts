export const UROLOGY = `
Cystoscopy* | Cystoskopia | Cystoskopie | Cystourethroscopy; Uretrocystoskopie; Cystouretroskopie | CSK
Ureteroscopy* | Ureteroskopia | Ureteroskopie | Ureterorenoscopy; Ureterorenoskopie | URS; fURS; RIRS
Ureteric stent insertion* | Zavedenie ureterálneho stentu | Zavedení ureterálního stentu | Ureteral stent placement; Ureteral stent insertion; Ureteric stenting; JJ stent insertion; Zavedení JJ stentu; Zavedenie JJ stentu; Zavedení DJ stentu; Zavedenie DJ stentu
Ureteric stent removal | Extrakcia ureterálneho stentu | Extrakce ureterálního stentu | JJ stent removal; Extrakce JJ stentu; Extrakcia JJ stentu
Retrograde pyelography | Ascendentná ureteropyelografia | Ascendentní ureteropyelografie | Retrograde pyelogram; Retrograde ureteropyelography; Ascendentní pyelografie; Ascendentná pyelografia; Retrográdní pyelografie; Retrográdna pyelografia
Transurethral resection of the prostate* | Transuretrálna resekcia prostaty | Transuretrální resekce prostaty | Transurethral resection of prostate | TURP; TUR-P; TUR prostaty
Transurethral resection of bladder tumour* | Transuretrálna resekcia nádoru močového mechúra | Transuretrální resekce tumoru močového měchýře | Transuretrální resekce močového měchýře; Transuretrálna resekcia močového mechúra; Transuretrální resekce nádoru močového měchýře; Transuretrálna resekcia tumoru močového mechúra | TURBT; TURB; TURT; TUR-B; TUR-T; TUR MM
Laser enucleation of the prostate | Laserová enukleácia prostaty | Laserová enukleace prostaty | | HoLEP; ThuLEP
Prostate biopsy* | Biopsia prostaty | Biopsie prostaty | Biopsy of prostate; Biopsy of the prostate; TRUS biopsy; Punkce prostaty; Punkcia prostaty
Prostatectomy | Prostatektómia | Prostatektomie
  Radical prostatectomy* | Radikálna prostatektómia | Radikální prostatektomie | | RAPE?; RRP
    Robot-assisted radical prostatectomy | Roboticky asistovaná radikálna prostatektómia | Roboticky asistovaná radikální prostatektomie | | RARP; RALP
Nephrectomy* | Nefrektómia | Nefrektomie
  Radical nephrectomy | Radikálna nefrektómia | Radikální nefrektomie
  Partial nephrectomy | Resekcia obličky | Resekce ledviny | Parciální nefrektomie; Parciálna nefrektómia
  Nephroureterectomy | Nefroureterektómia | Nefroureterektomie
Radical cystectomy | Radikálna cystektómia | Radikální cystektomie
Ileal conduit | Ureteroileostómia | Ureteroileostomie | | | Bricker-
Pyeloplasty | Pyeloplastika | Pyeloplastika
Ureteric reimplantation | Reimplantácia močovodu | Reimplantace močovodu | Ureteroneocystostomy; Ureterocystoneoanastomóza | UCNA
Percutaneous nephrostomy* | Perkutánna nefrostómia | Perkutánní nefrostomie | Punkční nefrostomie; Punkčná nefrostómia; Nephrostomy insertion; Založení nefrostomie; Založenie nefrostómie | PCN
Percutaneous nephrolithotomy | Perkutánna extrakcia konkrementu | Perkutánní extrakce konkrementu | Perkutánní nefrolitotomie | PCNL; PEK
Shock wave lithotripsy | Extrakorporálna litotripsia | Extrakorporální litotrypse | | ESWL; SWL; LERV
Cystolitholapaxy | Cystolitotripsia | Cystolitotrypse | Cystolithotripsy; Cystolitolapaxe
Suprapubic catheter insertion* | Punkčná epicystostómia | Punkční epicystostomie | Suprapubic cystostomy; Suprapubic catheterisation; Založení epicystostomie; Založenie epicystostómie
Optical urethrotomy | Optická uretrotómia | Optická uretrotomie | Internal urethrotomy | OUTI; DVIU
Urethroplasty | Uretroplastika | Uretroplastika
Urethral dilatation | Dilatácia uretry | Dilatace uretry | Urethral dilation
Circumcision* | Cirkumcízia | Cirkumcize | Circumcisio; Obriezka; Obřízka
Penile frenuloplasty | Frenuloplastika penisu | Frenuloplastika penisu
Hydrocele repair* | Operácia hydrokély | Operace hydrokély | Hydrocelectomy; Hydrokelektomie; Plastika hydrokély
Varicocelectomy | Varikokelektómia | Varikokelektomie | Operace varikokély; Operácia varikokély; Varicocele repair
Spermatocelectomy | Exstirpácia spermatokély | Exstirpace spermatokély | Epididymal cyst excision
Epididymectomy | Epididymektómia | Epididymektomie
Orchidectomy* | Orchiektómia | Orchiektomie | Orchiectomy; Orchidektomie
Orchidopexy | Orchidopexia | Orchidopexe | Orchiopexy
Scrotal exploration | Revízia skróta | Revize skrota | Testicular detorsion; Detorze varlete; Detorzia semenníka
Vasectomy | Vazektómia | Vazektomie | Vasektomie
Penectomy | Amputácia penisu | Amputace penisu | Penile amputation
Kidney transplantation | Transplantácia obličky | Transplantace ledviny | Renal transplant; Kidney transplant
Urodynamic study | Urodynamické vyšetrenie | Urodynamické vyšetření | Urodynamics
Urinary catheterisation
`;
