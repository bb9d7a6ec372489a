export const CARDIOLOGY = `
Echocardiography | Echokardiografia | Echokardiografie | Echocardiogram | ECHO; ECHOKG
  Transthoracic echocardiography* | Transtorakálna echokardiografia | Transtorakální echokardiografie | Transthoracic echocardiogram | TTE
  Transoesophageal echocardiography* | Transezofágová echokardiografia | Jícnová echokardiografie | Transezofageální echokardiografie; Transoesophageal echocardiogram | TEE; TOE?
  Stress echocardiography | Záťažová echokardiografia | Zátěžová echokardiografie
Coronary angiography* | Koronarografia | Koronarografie | Coronary angiogram; Selektivní koronarografie; Koronární angiografie | SKG; CAG
Percutaneous coronary intervention* | Perkutánna koronárna intervencia | Perkutánní koronární intervence | Coronary angioplasty; Coronary stenting; Koronární angioplastika; Koronárna angioplastika | PCI; PKI; PTCA; dPCI; pPCI
Right heart catheterisation* | Pravostranná katetrizácia srdca | Pravostranná srdeční katetrizace | | RHC
Pacemaker implantation* | Implantácia kardiostimulátora | Implantace kardiostimulátoru | Pacemaker insertion; Implantace trvalého kardiostimulátoru; Implantácia trvalého kardiostimulátora | PPM?; TKS?; implantace KS; implantácia KS; implantace TKS; implantácia TKS
Cardioverter-defibrillator implantation | Implantácia kardioverter-defibrilátora | Implantace kardioverteru-defibrilátoru | ICD implantation; Implantace ICD; Implantácia ICD | ICD?
Cardiac resynchronisation therapy | Srdcová resynchronizačná liečba | Srdeční resynchronizační léčba | | CRT
Temporary cardiac pacing* | Dočasná kardiostimulácia | Dočasná kardiostimulace | Temporary pacing
Electrophysiology study | Elektrofyziologické vyšetrenie | Elektrofyziologické vyšetření | | EPS; EFV
Catheter ablation* | Katétrová ablácia | Katetrizační ablace | Katétrová ablace | RFA
  Pulmonary vein isolation | Izolácia pľúcnych žíl | Izolace plicních žil | | PVI
Electrical cardioversion* | Elektrická kardioverzia | Elektrická kardioverze | DC cardioversion; Elektrokardioverze | EKV; DCCV; ECV
Transcatheter aortic valve implantation | Katétrová implantácia aortálnej chlopne | Katetrizační implantace aortální chlopně | | TAVI; TAVR
Transcatheter edge-to-edge repair | Implantácia MitraClipu | Implantace MitraClipu | MitraClip | TEER
Left atrial appendage occlusion | Uzáver uška ľavej predsiene | Uzávěr ouška levé síně | | LAAO; LAAC
Patent foramen ovale closure | Uzáver foramen ovale patens | Uzávěr foramen ovale patens | PFO closure; Uzávěr PFO
Balloon valvuloplasty | Balóniková valvuloplastika | Balonková valvuloplastika
Pericardiocentesis* | Perikardiocentéza | Perikardiocentéza | Punkce perikardu; Punkcia perikardu
Endomyocardial biopsy | Endomyokardiálna biopsia | Endomyokardiální biopsie | | EMB?
Intra-aortic balloon pump insertion | Intraaortálna balóniková kontrapulzácia | Intraaortální balonková kontrapulzace | | IABP; IABK
Exercise stress test* | Ergometria | Ergometrie | Zátěžové EKG; Záťažové EKG
Holter monitoring | Holterovo monitorovanie | Holterovo monitorování | | | Holter-
`;
