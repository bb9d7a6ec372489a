export const MAXILLOFACIAL_SURGERY = `
Tooth extraction* | Extrakcia zuba | Extrakce zubu | Dental extraction; Extractio dentis; Extrakcia zubov
  Wisdom tooth extraction* | Extrakcia zuba múdrosti | Extrakce zubu moudrosti | Third molar removal
Apicectomy* | Resekcia koreňového hrotu | Resekce kořenového hrotu | Apicoectomy
Dental implant placement* | Zavedenie zubného implantátu | Zavedení zubního implantátu
Sinus lift | Sinus lift | Sinus lift | Sinus floor augmentation
Jaw cyst enucleation* | Exstirpácia cysty čeľuste | Exstirpace čelistní cysty
Mandibular fracture fixation* | Osteosyntéza sánky | Osteosyntéza dolní čelisti | Osteosyntéza mandibuly
Midface fracture fixation* | Osteosyntéza strednej tretiny tváre | Osteosyntéza střední obličejové etáže | Zygomatic fracture fixation
Orbital floor reconstruction | Rekonštrukcia spodiny očnice | Rekonstrukce spodiny očnice
Intermaxillary fixation* | Medzičeľustná fixácia | Mezičelistní fixace | Maxillomandibular fixation | IMF; MMF
Orthognathic surgery* | Ortognátna operácia | Ortognátní operace
  Le Fort I osteotomy | Osteotómia Le Fort I | Osteotomie Le Fort I
  Sagittal split osteotomy | Sagitálna osteotómia sánky | Sagitální osteotomie dolní čelisti | | BSSO
Mandibulectomy | Resekcia sánky | Resekce dolní čelisti | Mandibulektomie
Maxillectomy | Maxilektómia | Maxilektomie
Glossectomy | Resekcia jazyka | Resekce jazyka | Glosektomie
Oroantral fistula closure | Uzáver oroantrálnej komunikácie | Uzávěr oroantrální komunikace
Lingual frenotomy | Frenulotómia jazyka | Frenulotomie jazyka | Tongue-tie release; Lingual frenuloplasty
Sialolithotomy | Sialolitotómia | Sialolitotomie | Salivary stone removal
Neck dissection
Parotidectomy
Submandibular gland excision
`;
