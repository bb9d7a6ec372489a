export const PULMONOLOGY = `
Bronchoscopy* | Bronchoskopia | Bronchoskopie | Bronchofibroskopia | BSK; BFS
  Rigid bronchoscopy | Rigidná bronchoskopia | Rigidní bronchoskopie
  Bronchoalveolar lavage* | Bronchoalveolárna laváž | Bronchoalveolární laváž | | BAL
  Endobronchial ultrasound* | Endobronchiálna ultrasonografia | Endobronchiální ultrasonografie | | EBUS
  Transbronchial biopsy* | Transbronchiálna biopsia | Transbronchiální biopsie | | TBB; TBLB
Pleural biopsy | Biopsia pleury | Biopsie pleury
Spirometry* | Spirometria | Spirometrie
Polysomnography | Polysomnografia | Polysomnografie | | PSG
Thoracentesis*
Chest drain insertion*
Non-invasive ventilation
Pleurodesis
`;
