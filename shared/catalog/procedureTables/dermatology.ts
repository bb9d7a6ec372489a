export const DERMATOLOGY = `
Excision of skin lesion* | Excízia kožnej lézie | Excize kožní léze | Skin lesion excision; Excision of skin tumour; Excize kožního tumoru; Excízia kožného tumoru; Excize kožního útvaru; Excízia kožného útvaru
  Naevus excision | Excízia névu | Excize névu | Excision of naevus; Mole excision; Excisio naevi
  Sebaceous cyst excision | Exstirpácia aterómu | Exstirpace ateromu | Excision of sebaceous cyst; Epidermoid cyst excision; Extirpace ateromu; Extirpácia aterómu
  Lipoma excision | Exstirpácia lipómu | Exstirpace lipomu | Excision of lipoma; Extirpace lipomu; Extirpácia lipómu
  Basal cell carcinoma excision | Excízia bazaliómu | Excize bazaliomu | Excision of basal cell carcinoma; BCC excision
  Melanoma excision | Excízia melanómu | Excize melanomu | Excision of melanoma
  Mohs surgery | Mohsova chirurgia | Mohsova chirurgie | Mohs micrographic surgery
Skin biopsy* | Biopsia kože | Biopsie kůže | Punch biopsy; Shave biopsy; Kožní biopsie; Probatorní excize kůže
Dermoscopy* | Dermatoskopia | Dermatoskopie | Dermatoscopy
Skin cryotherapy* | Kryoterapia kožnej lézie | Kryoterapie kožní léze | Kryalizace
Skin curettage* | Kyretáž kožnej lézie | Kyretáž kožní léze | Curettage and cautery; Exkochleace bradavice
Skin electrocautery* | Elektrokauterizácia kožnej lézie | Elektrokauterizace kožní léze
Skin laser treatment* | Laserové ošetrenie kože | Laserové ošetření kůže
Photodynamic therapy | Fotodynamická terapia | Fotodynamická terapie | | PDT?
Phototherapy* | Fototerapia | Fototerapie | | PUVA
Patch testing* | Epikutánne testy | Epikutánní testy | Patch test
Chemical peel | Chemický peeling | Chemický peeling
Botulinum toxin injection | Aplikácia botulotoxínu | Aplikace botulotoxinu
Genital wart removal | Ablácia kondylómov | Ablace kondylomat
Nail avulsion
Venous sclerotherapy
`;
