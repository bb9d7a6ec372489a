export const OTOLARYNGOLOGY = `
Tonsillectomy* | Tonzilektómia | Tonzilektomie | Tonsilektomie | TE?
  Adenotonsillectomy | Adenotonzilektómia | Adenotonzilektomie
Adenoidectomy* | Adenotómia | Adenotomie | Adenoidektomie | AT?
  Adenotonsillectomy
Tonsillotomy | Tonzilotómia | Tonzilotomie
Peritonsillar abscess drainage*
Myringotomy* | Myringotómia | Myringotomie | Paracentéza bubínku; Paracentéza bubienka; Tympanic paracentesis
Grommet insertion* | Zavedenie ventilačnej trubičky | Zavedení ventilační trubičky | Tympanostomy; Ventilation tube insertion
Tympanoplasty* | Tympanoplastika | Tympanoplastika
  Myringoplasty | Myringoplastika | Myringoplastika
Mastoidectomy | Mastoidektómia | Mastoidektomie | Antromastoidektomie | AMT
Stapedotomy | Stapedotómia | Stapedotomie | Stapedoplastika; Stapedectomy
Cochlear implantation | Kochleárna implantácia | Kochleární implantace
Septoplasty* | Septoplastika | Septoplastika | Plastika nosní přepážky; Plastika nosovej priehradky
  Septorhinoplasty | Septorinoplastika | Septorinoplastika
Endoscopic sinus surgery* | Funkčná endoskopická chirurgia prínosových dutín | Funkční endoskopická endonazální chirurgie | | FESS; FES
Nasal polypectomy | Nosová polypektómia | Nosní polypektomie
Turbinoplasty | Turbinoplastika | Turbinoplastika | Turbinate reduction; Mukotomie
Nasal packing* | Nosová tamponáda | Nosní tamponáda | Přední tamponáda; Predná tamponáda
Nasal fracture reduction* | Repozícia nosových kostí | Repozice nosních kůstek
Maxillary sinus puncture | Punkcia čeľustnej dutiny | Punkce čelistní dutiny | Antral washout
Laryngoscopy | Laryngoskopia | Laryngoskopie
  Microlaryngoscopy* | Mikrolaryngoskopia | Mikrolaryngoskopie | | MLS
Laryngectomy | Laryngektómia | Laryngektomie
Tracheostomy* | Tracheostómia | Tracheostomie | Tracheotomy
  Percutaneous tracheostomy | Perkutánna dilatačná tracheostómia | Perkutánní dilatační tracheostomie | Punkční tracheostomie; Percutaneous dilatational tracheostomy | PDTS; PDT?
Neck dissection | Bloková krčná disekcia | Bloková krční disekce | Krční disekce; Krčná disekcia
Parotidectomy | Parotidektómia | Parotidektomie
Submandibular gland excision | Exstirpácia podčeľustnej žľazy | Exstirpace podčelistní žlázy
Neck cyst excision | Exstirpácia krčnej cysty | Exstirpace krční cysty | Branchial cyst excision; Sistrunk procedure
Uvulopalatopharyngoplasty | Uvulopalatofaryngoplastika | Uvulopalatofaryngoplastika | | UPPP
Thyroidectomy*
`;
