export const ORTHOPAEDICS_WORDINGS = `
# wounds
+ Extrakcia cudzieho telesa a sutúra rany | Laceration repair with removal of glass
+ Sutura rány, převaz | Sutura řezné rány kolena | Pretibial laceration sutured
+ Řezná rána předloktí, sutura | Knee laceration washed out and closed
- Převaz řezné rány | Odstránenie stehov z tržnej rany | Removal of sutures from leg laceration
- Tržná rána čela, odstranění stehů | Preväz hnisajúcej reznej rany
- Forehead laceration, sutures removed

# joint_injuries
+ Zloženie sadry a naloženie ortézy | Closed reduction of dislocated hip prosthesis
+ Repozice luxace pately, ortéza | Buddy strapping | Repozícia luxácie pately
+ Relocation of dislocated THR
- Open reduction of elbow dislocation | Attempted shoulder reduction | Kontrola po podvrtnutí členka
- Shoulder reduction - failed, listed for theatre | Ankle sprain follow-up
- ASK stabilizace pro recidivující luxace ramene

# conservative_fractures
+ Sejmutí ortézy, sádrová fixace | Fracture manipulation and plaster cast
+ Extrakce K-drátů, sádrová dlaha | Rerepozícia a sadrová fixácia
+ Zavřená repozice a sádrová fixace dist. radia | Below knee cast applied | Repozice a SF zápěstí
+ Above elbow backslab
- Osteosyntéza hlezna, sádrová dlaha | Zavřená repozice zlomeniny radia + transfixace K-dráty
- Removal of below-knee plaster cast | Removal of plaster cast | Sadrová dlaha ex
- Odstranění skeletální trakce | Sádrová fixace - sejmutí
- Closed reduction, K-wiring and plaster cast | Zloženie sadrovej fixácie
- Tension band wiring olecranon and backslab

# assist_reconstructive_arthroscopy
+ Revision ACL reconstruction | Extrakce šroubu a plastika LCA | Resutúra menisku
+ ASK, odstranění volného tělíska, sutura menisku | Revision ACL reconstruction with screw removal
+ ASK + náhrada LCA (BTB) | ACLR with hamstring graft + partial meniscectomy | ASK ramene, sutura RM
+ Revision ACLR after failed graft | ASK, plastika LCA (ST/G) + sutura menisku
- Screw removal after ACL reconstruction | Meniscectomy after failed meniscal repair
- Punkce kolena po ACLR | MUA knee after ACL reconstruction | Redres kolena po plastice LCA
- Extrakce šroubu po náhradě LCA | Washout after rotator cuff repair

# assist_minor_operations
+ Extrakcia osteosyntetického materiálu | Removal of metalwork | Revision carpal tunnel release
+ Extrakce kovu a reosteosyntéza | Extrakce kovu po osteosyntéze hlezna
+ Odstránenie osteosyntetického materiálu | Extrakce PFN | Removal of DHS | Removal of K-wires
+ Odstranění dlahy a šroubů z klíčku | Extrakce OS materiálu z hlezna | Scarf + Akin osteotomy
+ Dekompresia n. medianus v karpálnom tuneli | Hallux valgus - Austin | Removal of ankle metalwork
- Převaz po operaci hallux valgus | Suture removal after carpal tunnel release | Obstřik SKT
- Collagenase injection for Dupuytren contracture | Trigger finger steroid injection
- Carpal tunnel injection

# assist_major_operations
+ Revize TEP kyčle s výměnou hlavice | TEP kolena po HTO | Conversion of DHS to THR
+ Total knee replacement with hardware removal | Extrakce TEP kyčle, spacer
+ Revision hip replacement | Výměna vložky TEP kolena | Reimplantácia TEP
+ Extrakce PFN a implantace TEP | Removal of DHS and total hip replacement
+ Konverze CKP na TEP kyčle | Otevřená repozice luxace TEP kyčle | TEP coxae l. dx. necement.
+ Cemented L TKR | Explantace TEP kolena + spacer | Revision of failed THR | CKP vpravo
+ Cemented hemiarthroplasty for NOF | TEP genus l. sin. cement. | Removal of nail and THR
+ DAIR + výměna vložky TEP kolena
- Repozice luxované TEP kyčle | MUA after TKR | Punkcia TEP kolena
- Zavřená repozice luxace TEP kyčle | Zatvorená repozícia luxovanej endoprotézy
- Closed reduction of dislocated THR | Punkce TEP kolena | Aspiration of total knee replacement
- Manipulation under anaesthesia of TKR | Redres po TEP kolena | Převaz po TEP kyčle
- Extrakce dlahy po HTO | Plate removal after tibial osteotomy | Repozícia luxácie TEP bedra
- Relocation of dislocated THR | ORIF periprosthetic fracture after TKR | TKR, MUA
- TEP kyčle - repozice luxace | Dislocated THR - closed reduction | Punkce a převaz TEP kolena

# assist_fixation
+ Sejmutí zevního fixátoru a hřebování tibie | Revision ORIF | Exchange nailing | PFN-A l. sin.
+ ORIF L ankle + syndesmosis screw | OS pertrochanterické zlomeniny PFN
+ Removal of ex-fix and IM nail tibia
- Extrakcia DHS | Removal of ex-fix | Extrakce kovu po osteosyntéze | Vynětí dlahy a šroubů po OS
- Removal of K-wires and external fixator | Dynamizace hřebu po OS tibie

# minor_operations
+ Extrakce dlahy po osteosyntéze | Screw removal after ORIF | Reoperácia karpálneho tunela
+ Extrakcia kovu | Extrakce 2 šroubů z patní kosti | Open CTR left | Exstirpace ganglia zápěstí
+ Extrakce kovů z předloktí | Discize lupavého palce | Extrakcia skrutiek z členka
+ Removal of plate, L clavicle
- Preväz po operácii Dupuytrenovej kontraktúry | Odstranění stehů po operaci hallux valgus
- Obstřik lupavého prstu | EMG pro syndrom karpálního tunelu | Lupavý prst - obstřik

# fixation
+ Extrakcia klinca + dlahová osteosyntéza | Revision plate fixation with removal of broken screws
+ Reosteosyntéza pakloubu po osteosyntéze | Hřebování tibie po sejmutí zevního fixátoru
+ Hardware removal and revision ORIF | Osteosyntéza po extrakcii klinca | MIPO osteosyntéza tibie
+ Extrakce kovu a reosteosyntéza | Extrakcia kovu, reosteosyntéza tíbie
+ Reosteosyntéza s extrakcí kovu | Reosteosyntéza po selhání osteosyntézy
+ Reosteosyntéza po extrakci kovu | Konverze zevní fixace na hřebování
+ Removal of ex-fix + tibial nailing | ORIF ankle with removal of external fixator
+ Revision of failed DHS to PFNA | ORIF after failed closed reduction
+ Osteosyntéza pod RTG kontrolou | Zavřená repozice a transfixace K-dráty
+ Pokus o zavřenou repozici, ORIF | Osteosyntéza pately s odstránením úlomkov
+ Debridement and external fixation | CRIF K-dráty V. MTC | Extrakce ZF, OS tibie hřebem | DHS R NOF
+ Extrakce kovu s reosteosyntézou | Volar plating distal radius
+ Post-traumatic nonunion plate fixation | ORIF bimalleolar fracture
+ Zavřená repozice, OS radia K-dráty | Reosteosyntéza pro selhání dlahy
- Extrakce zevního fixátoru | Odstránenie skrutiek po osteosyntéze | Removal of tension band wiring
- Plate removal following ORIF | Odstranění šroubu z DHS | Extrakce tahové cerkláže
- Syndesmosis screw removal after ankle ORIF | Zrušení zevní fixace
- Extrakcia osteosyntetického materiálu | Extrakce kovu po osteosyntéze hlezna
- Odstranění osteosyntézy | Extrakce PFN | Odstránenie DHS | Vynětí šroubu po OS hlezna
- Sejmutí zevního fixátoru | Demontáž zevní fixace | Snesení zevního fixátoru | Externý fixátor ex
- Úprava zevní fixace | Dynamizace PFN | Převaz po osteosyntéze | Removal of dynamic hip screw
- Ex-fix removal | Removal of internal fixation | Hardware removal after ORIF
- Removal of osteosynthesis material | Wound washout after ORIF | Revízia rany po osteosyntéze
- Ex-fix adjustment | Extrakce kovů (DHS, TBW) | TEP kyčle po selhání osteosyntézy
- Removal of plate and screws after ORIF | Extrakce dlahy a šroubů po osteosyntéze | PFN - extrakce
- Zevní fixátor, demontáž | Removal of broken DHS | DHS, extrakce | Removal of tibial nail
- Removal of cannulated screws | Extrakce OS materiálu po OS hlezna
- External fixator removal + cast | Sejmutí zevního fixátoru, sádra

# arthroscopy
+ Revízna ASK po plastike LCA | Arthroscopic washout after ACL reconstruction | Reartroskopie kolena
+ Arthroscopic removal of loose body | ASK s extrakciou voľného telieska | Extrakce šroubu + ASK
+ Diagnostická artroskopie a meniskektomie | Diagnostic arthroscopy with partial meniscectomy
+ ASK P kolena, parc. menisektomie | Knee scope + washout | ASK hlezna, shaving
+ Shoulder arthroscopy + SAD | ASK kolene, shaving, extrakce volného tělesa
- Odstranění stehů po ASK | Knee aspiration after arthroscopy | Punkce kolena po artroskopii
- Preväz po ASK | Suture removal after arthroscopy | Artroskopie kolena zrušena
- Steroid injection following knee arthroscopy | Knee arthroscopy (cancelled)
- Punkce hemartrosu po ASK`;
