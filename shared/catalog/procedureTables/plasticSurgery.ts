export const PLASTIC_SURGERY = `
Skin grafting* | Transplantácia kože | Transplantace kůže | Skin graft; Kožní štěp; Kožný štep; Kožní autotransplantace
  Split-thickness skin graft | Dermoepidermálny transplantát | Dermoepidermální štěp | | STSG; SSG; DE štěp
  Full-thickness skin graft | Kožný transplantát v plnej hrúbke | Kožní štěp v plné tloušťce | | FTSG
Local flap* | Miestna laloková plastika | Místní laloková plastika | Místní posun; Miestny posun; Rotation flap; Advancement flap
  Z-plasty | Z-plastika | Z-plastika
Free flap* | Prenos voľného laloka | Přenos volného laloku | Free tissue transfer; Volný lalok | DIEP
Breast reconstruction* | Rekonštrukcia prsníka | Rekonstrukce prsu
Breast augmentation | Augmentácia prsníkov | Augmentace prsů | Augmentation mammoplasty
Breast reduction* | Redukcia prsníkov | Redukce prsů | Reduction mammoplasty; Redukční mamoplastika; Redukčná mamoplastika
Mastopexy | Mastopexia | Mastopexe | Modelace prsů
Gynaecomastia correction | Operácia gynekomastie | Operace gynekomastie
Abdominoplasty* | Abdominoplastika | Abdominoplastika
Liposuction | Liposukcia | Liposukce
Fat grafting | Prenos tuku | Přenos tuku | Lipofilling; Lipografting
Rhinoplasty | Rinoplastika | Rinoplastika | Rhinoplastika
  Septorhinoplasty
Blepharoplasty* | Blefaroplastika | Blefaroplastika | Plastika horních víček
Otoplasty* | Otoplastika | Otoplastika | Pinnaplasty; Plastika boltců
Facelift | Facelift | Facelift | Rhytidectomy
Scar revision* | Korekcia jazvy | Korekce jizvy | Excize jizvy; Excízia jazvy
Tissue expander insertion | Implantácia tkanivového expandéra | Implantace tkáňového expandéru
Dupuytren fasciectomy* | Operácia Dupuytrenovej kontraktúry | Operace Dupuytrenovy kontraktury | Palmar fasciectomy; Parciální aponeurektomie; Parciálna aponeurektómia | | Dupuytren-
Nerve repair | Sutúra nervu | Sutura nervu | Neurorrhaphy
Tendon transfer | Šľachový transfer | Šlachový transfer
Tenolysis | Tenolýza | Tenolýza
Finger replantation | Replantácia prsta | Replantace prstu
Nail bed repair | Sutúra nechtového lôžka | Sutura nehtového lůžka
Cleft lip repair | Operácia rázštepu pery | Operace rozštěpu rtu | Cheiloplasty
Cleft palate repair | Operácia rázštepu podnebia | Operace rozštěpu patra
Escharotomy | Escharotómia | Escharotomie | Uvolňující nářezy
Burn dressing | Ošetrenie popáleniny | Ošetření popáleniny | Převaz popálenin; Preväz popálenín
Excision of skin lesion*
Tendon repair*
Carpal tunnel release*
`;
