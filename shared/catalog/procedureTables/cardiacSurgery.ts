export const CARDIAC_SURGERY = `
Coronary artery bypass grafting* | Aortokoronárny bypass | Aortokoronární bypass | Coronary artery bypass; Coronary bypass; Chirurgická revaskularizace myokardu | CABG; AKB; ACB
  Off-pump coronary artery bypass | Aortokoronárny bypass bez mimotelového obehu | Aortokoronární bypass bez mimotělního oběhu | | OPCAB; MIDCAB
Aortic valve replacement* | Náhrada aortálnej chlopne | Náhrada aortální chlopně | | AVR; SAVR
Aortic valve repair | Plastika aortálnej chlopne | Plastika aortální chlopně
Mitral valve replacement* | Náhrada mitrálnej chlopne | Náhrada mitrální chlopně | | MVR
Mitral valve repair* | Plastika mitrálnej chlopne | Plastika mitrální chlopně | Mitral annuloplasty | MVP?
Tricuspid valve repair | Plastika trikuspidálnej chlopne | Plastika trikuspidální chlopně | Tricuspid annuloplasty
Bentall procedure | Bentallova operácia | Bentallova operace | Aortic root replacement | | Bentall-
Ascending aorta replacement | Náhrada ascendentnej aorty | Náhrada ascendentní aorty
Sternotomy* | Sternotómia | Sternotomie
  Resternotomy | Resternotómia | Resternotomie
Saphenous vein harvesting* | Odber veľkej safény | Odběr velké safény | Vein harvest; Odběr žilního štěpu; Odběr VSM | EVH
Internal mammary artery harvesting* | Odber mamárnej artérie | Odběr mamární tepny | LIMA harvest; Odběr LIMA
Cannulation for cardiopulmonary bypass* | Kanylácia na mimotelový obeh | Kanylace pro mimotělní oběh
Maze procedure | Operácia MAZE | Operace MAZE | | MAZE
Atrial septal defect closure | Uzáver defektu predsieňového septa | Uzávěr defektu septa síní | ASD closure
Ventricular septal defect closure | Uzáver defektu komorového septa | Uzávěr defektu septa komor | VSD closure
Pericardiectomy | Perikardektómia | Perikardektomie
Pericardial window | Fenestrácia perikardu | Fenestrace perikardu
Ventricular assist device implantation | Implantácia mechanickej podpory srdca | Implantace mechanické srdeční podpory | | LVAD
Heart transplantation | Transplantácia srdca | Transplantace srdce | Heart transplant
ECMO cannulation
`;
