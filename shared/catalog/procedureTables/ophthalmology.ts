export const OPHTHALMOLOGY = `
Cataract surgery* | Operácia katarakty | Operace katarakty | Cataract extraction; Operace šedého zákalu; Operácia sivého zákalu; Extrakce katarakty; Extrakcia katarakty | ECCE | cataract
  Phacoemulsification* | Fakoemulzifikácia | Fakoemulzifikace | Fakoemulsifikace | PHACO; FAKO
Secondary lens implantation | Sekundárna implantácia šošovky | Sekundární implantace čočky
Laser capsulotomy* | YAG kapsulotómia | YAG kapsulotomie | YAG capsulotomy
Intravitreal injection* | Intravitreálna injekcia | Intravitreální injekce | Intravitreální aplikace; Intravitreálna aplikácia | IVT?
Vitrectomy* | Vitrektómia | Vitrektomie | Pars plana vitrectomy; Pars plana vitrektomie | PPV
Scleral buckling | Episklerálna plombáž | Episklerální plombáž | Scleral buckle
Retinal laser photocoagulation* | Laserová fotokoagulácia sietnice | Laserová fotokoagulace sítnice | Panretinal photocoagulation | PRP?
Trabeculectomy* | Trabekulektómia | Trabekulektomie | | TE?
Laser trabeculoplasty | Laserová trabekuloplastika | Laserová trabekuloplastika | | SLT
Laser iridotomy* | Laserová iridotómia | Laserová iridotomie | Peripheral iridotomy | LPI
Glaucoma drainage implant | Implantácia glaukómového drenážneho implantátu | Implantace glaukomového drenážního implantátu
Keratoplasty | Keratoplastika | Keratoplastika | Corneal transplant; Transplantace rohovky; Transplantácia rohovky | PKP; DMEK; DSAEK; DALK
Corneal cross-linking | Cross-linking rohovky | Cross-linking rohovky | | CXL
Laser refractive surgery | Laserová refrakčná operácia | Laserová refrakční operace | | LASIK; PRK; LASEK
Strabismus surgery* | Operácia strabizmu | Operace strabismu | Squint surgery; Operace šilhání
Pterygium excision* | Ablácia pterýgia | Ablace pterygia
Chalazion excision* | Exstirpácia chalázia | Exstirpace chalazia | Exkochleace chalazia; Chalazion incision and curettage
Entropion repair | Operácia entrópia | Operace entropia
Ectropion repair | Operácia ektrópia | Operace ektropia
Eyelid ptosis repair | Operácia ptózy mihalnice | Operace ptózy víčka
Dacryocystorhinostomy | Dakryocystorinostómia | Dakryocystorinostomie | | DCR
Lacrimal duct probing | Sondáž slzných ciest | Sondáž slzných cest
Eye enucleation | Enukleácia bulbu | Enukleace bulbu | Enucleatio bulbi
Open globe repair | Sutúra perforačného poranenia oka | Sutura perforujícího poranění oka
Corneal foreign body removal*
Blepharoplasty
`;
