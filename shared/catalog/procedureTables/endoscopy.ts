export const ENDOSCOPY = `
Gastroscopy* | Gastroskopia | Gastroskopie | Oesophagogastroduodenoscopy; Upper GI endoscopy; Upper endoscopy; Gastrofibroskopia; Ezofagogastroduodenoskopie | EGD; OGD; GFS; GSK; EGDS
Colonoscopy* | Kolonoskopia | Koloskopie | Kolonoskopie; Coloscopia
  Colonoscopy with polypectomy | Kolonoskopia s polypektómiou | Koloskopie s polypektomií | Colonoscopic polypectomy; Kolonoskopie s polypektomií
Flexible sigmoidoscopy* | Sigmoidoskopia | Sigmoideoskopie
Endoscopic retrograde cholangiopancreatography* | Endoskopická retrográdna cholangiopankreatografia | Endoskopická retrográdní cholangiopankreatografie | | ERCP
  Endoscopic sphincterotomy | Endoskopická papilosfinkterotómia | Endoskopická papilosfinkterotomie | | EPST; EPT
Biliary stenting | Zavedenie biliárneho stentu | Zavedení biliárního stentu | Biliary stent insertion
Endoscopic polypectomy* | Endoskopická polypektómia | Endoskopická polypektomie | Snare polypectomy | EPE
  Colonoscopy with polypectomy
Endoscopic mucosal resection* | Endoskopická mukózna resekcia | Endoskopická slizniční resekce | | EMR
Endoscopic submucosal dissection | Endoskopická submukózna disekcia | Endoskopická submukózní disekce | | ESD
Endoscopic haemostasis* | Endoskopická hemostáza | Endoskopická hemostáza | Endoskopická zástava krvácení
Oesophageal variceal banding* | Ligácia pažerákových varixov | Ligace jícnových varixů | Variceal band ligation | EVL
Percutaneous endoscopic gastrostomy* | Perkutánna endoskopická gastrostómia | Perkutánní endoskopická gastrostomie | | PEG
Endoscopic ultrasound* | Endosonografia | Endosonografie | Endosonography | EUS
Oesophageal dilatation | Dilatácia pažeráka | Dilatace jícnu | Oesophageal dilation
Oesophageal stenting | Zavedenie stentu do pažeráka | Zavedení jícnového stentu
Capsule endoscopy | Kapsulová endoskopia | Kapslová endoskopie
Enteroscopy | Enteroskopia | Enteroskopie | | DBE
Peroral endoscopic myotomy | Perorálna endoskopická myotómia | Perorální endoskopická myotomie | | POEM
Oesophageal manometry | Manometria pažeráka | Jícnová manometrie
Liver biopsy
Rectoscopy
Anoscopy
`;
