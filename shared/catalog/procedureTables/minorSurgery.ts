export const MINOR_SURGERY = `
Wound suture* | Sutúra rany | Sutura rány | Laceration repair; Suture of laceration; Suture of wound; Suturing of wound; Sutura vulneris; Šití rány; Sutura tržné rány; Sutúra tržnej rany; Sutura řezné rány; Sutúra reznej rany; Sutura tržně zhmožděné rány; Sutúra tržno-zmliaždenej rany
Abscess incision and drainage* | Incízia a drenáž abscesu | Incize a drenáž abscesu | Incision and drainage; Abscess drainage; Drainage of abscess; Incize abscesu; Incízia abscesu; Incisio abscessus | I&D
  Perianal abscess drainage | Incízia perianálneho abscesu | Incize perianálního abscesu | Incize periproktálního abscesu; Incízia periproktálneho abscesu
  Breast abscess drainage | Incízia abscesu prsníka | Incize abscesu prsu
  Peritonsillar abscess drainage | Incízia peritonzilárneho abscesu | Incize peritonzilárního abscesu | Quinsy drainage
  Paronychia drainage | Incízia panarícia | Incize panaritia | Incize paronychia; Felon drainage
Foreign body removal* | Extrakcia cudzieho telesa | Extrakce cizího tělesa | Removal of foreign body; Odstranění cizího tělesa; Odstránenie cudzieho telesa
  Corneal foreign body removal | Extrakcia cudzieho telesa z rohovky | Extrakce cizího tělesa z rohovky
Nail avulsion | Ablácia nechta | Ablace nehtu | Ablatio unguis
Wound dressing | Preväz rany | Převaz rány | Dressing change
`;
