export const THORACIC_SURGERY = `
Thoracoscopy* | Torakoskopia | Torakoskopie | Video-assisted thoracoscopic surgery; Videotorakoskopie; Thorakoskopie | VATS; VTS
  VATS lobectomy | VATS lobektómia | VATS lobektomie
Thoracotomy* | Torakotómia | Torakotomie | Thorakotomie
Lung resection* | Resekcia pľúc | Resekce plic | Plicní resekce
  Pulmonary lobectomy* | Lobektómia pľúc | Plicní lobektomie | Lung lobectomy; Upper lobectomy; Lower lobectomy; Middle lobectomy; Horní lobektomie; Dolní lobektomie; Horná lobektómia; Dolná lobektómia
    VATS lobectomy
  Pneumonectomy | Pneumonektómia | Pneumonektomie
  Lung wedge resection* | Klinovitá resekcia pľúc | Klínovitá resekce plíce | Atypická resekce plíce
  Lung segmentectomy | Segmentektómia pľúc | Plicní segmentektomie
  Bullectomy | Bulektómia | Bulektomie
Pleurodesis* | Pleurodéza | Pleurodéza | Talkáž
Pleurectomy | Pleurektómia | Pleurektomie
Lung decortication* | Dekortikácia pľúc | Dekortikace plíce
Mediastinoscopy* | Mediastinoskopia | Mediastinoskopie
Thymectomy | Tymektómia | Thymektomie
Thoracic sympathectomy | Hrudná sympatektómia | Hrudní sympatektomie
Chest wall resection | Resekcia hrudnej steny | Resekce hrudní stěny
Rib fixation | Stabilizácia rebier | Stabilizace žeber
Pectus excavatum repair | Korekcia vpáčeného hrudníka | Korekce vpáčeného hrudníku | Nuss procedure; Nussova operace
Tracheal resection | Resekcia priedušnice | Resekce průdušnice
Lung transplantation | Transplantácia pľúc | Transplantace plic | Lung transplant
Chest drain insertion*
Bronchoscopy*
`;
