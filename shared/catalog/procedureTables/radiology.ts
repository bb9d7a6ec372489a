export const RADIOLOGY = `
Digital subtraction angiography* | Digitálna subtrakčná angiografia | Digitální subtrakční angiografie | | DSA
Cerebral angiography | Mozgová angiografia | Mozková angiografie
Peripheral angioplasty* | Perkutánna transluminálna angioplastika | Perkutánní transluminální angioplastika | Percutaneous transluminal angioplasty | PTA
Carotid artery stenting | Karotický stenting | Karotický stenting | Carotid stenting | CAS?
Mechanical thrombectomy* | Mechanická trombektómia | Mechanická trombektomie | Endovascular thrombectomy
Catheter-directed thrombolysis | Lokálna katétrová trombolýza | Lokální katetrizační trombolýza
Embolisation* | Embolizácia | Embolizace
  Uterine artery embolisation | Embolizácia uterinných artérií | Embolizace děložních tepen | | UAE; UFE
  Transarterial chemoembolisation | Transarteriálna chemoembolizácia | Transarteriální chemoembolizace | | TACE
  Aneurysm coiling | Coiling aneuryzmy | Coiling aneuryzmatu
Transjugular intrahepatic portosystemic shunt | Transjugulárny intrahepatálny portosystémový shunt | Transjugulární intrahepatální portosystémový zkrat | | TIPS; TIPSS
Vena cava filter insertion | Zavedenie kaválneho filtra | Zavedení kaválního filtru | IVC filter insertion
Percutaneous biliary drainage* | Perkutánna transhepatálna drenáž | Perkutánní transhepatální drenáž | | PTD; PTBD; PTCD
Percutaneous cholecystostomy | Perkutánna cholecystostómia | Perkutánní cholecystostomie
CT-guided drainage* | Drenáž pod CT kontrolou | Drenáž pod CT kontrolou | CT navigovaná drenáž
CT-guided biopsy* | Biopsia pod CT kontrolou | Biopsie pod CT kontrolou | CT navigovaná biopsie
Percutaneous tumour ablation | Perkutánna ablácia nádoru | Perkutánní ablace nádoru | | RFA; MWA
Periradicular injection* | Periradikulárna terapia | Periradikulární terapie | Nerve root injection | PRT
Venous port implantation* | Implantácia venózneho portu | Implantace venózního portu | Port-a-cath insertion; Implantace portu; Implantácia portu; Zavedení portu
Breast core biopsy* | Core-cut biopsia prsníka | Core-cut biopsie prsu
Fine-needle aspiration* | Tenkoihlová aspiračná biopsia | Tenkojehlová aspirační biopsie | Fine needle aspiration | FNA; FNAB; FNAC
Liver biopsy | Biopsia pečene | Biopsie jater | Jaterní biopsie
Kidney biopsy | Biopsia obličky | Biopsie ledviny | Renal biopsy; Renální biopsie
Phlebography | Flebografia | Flebografie | Venography
Vascular duplex ultrasound* | Duplexná sonografia ciev | Duplexní sonografie cév
Abdominal ultrasound*
Percutaneous nephrostomy
Endovascular aneurysm repair
Vertebroplasty
`;
