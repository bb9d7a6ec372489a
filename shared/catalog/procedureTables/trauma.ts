export const TRAUMA = `
Osteosynthesis* | Osteosyntéza | Osteosyntéza | Internal fixation; Fracture fixation; Osteosynthesa | OS; CRIF; MIPO
  Open reduction and internal fixation | Otvorená repozícia a osteosyntéza | Otevřená repozice a osteosyntéza | | ORIF
    Distal radius ORIF
    Ankle ORIF
  Plate osteosynthesis | Dlahová osteosyntéza | Dlahová osteosyntéza | Plate fixation | LCP?; dlahová OS
  Intramedullary nailing* | Vnútrodreňové klincovanie | Nitrodřeňové hřebování | | IMN | nailing; hřebování; klincovani-
    Proximal femoral nailing | Osteosyntéza proximálnym femorálnym klincom | Osteosyntéza proximálním femorálním hřebem | Gamma nailing | PFN; PFNA
    Tibial nailing | Klincovanie tíbie | Hřebování tibie
  Dynamic hip screw fixation | Osteosyntéza DHS | Osteosyntéza DHS | Dynamic hip screw | DHS
  Kirschner wire fixation | Osteosyntéza Kirschnerovými drôtmi | Osteosyntéza Kirschnerovými dráty | K-wire fixation; Percutaneous pinning; Transfixace K-dráty
  Tension band wiring | Ťahová serkláž | Tahová cerkláž | | TBW
  Distal radius fixation* | Osteosyntéza distálneho rádia | Osteosyntéza distálního radia | | OS distálního radia; OS distálneho rádia
    Distal radius ORIF | ORIF distálneho rádia | ORIF distálního radia | ORIF distal radius
  Ankle fracture fixation* | Osteosyntéza členka | Osteosyntéza hlezna | | OS hlezna; OS členka
    Ankle ORIF | ORIF členka | ORIF hlezna | ORIF ankle
  Clavicle fixation | Osteosyntéza kľúčnej kosti | Osteosyntéza klíční kosti | Osteosyntéza klavikuly | OS klíčku; OS klavikuly
  Humerus fixation | Osteosyntéza humeru | Osteosyntéza humeru | Osteosyntéza proximálního humeru; Osteosyntéza proximálneho humeru | OS humeru
  Forearm fracture fixation | Osteosyntéza predlaktia | Osteosyntéza předloktí | | OS předloktí; OS predlaktia
  Femur fixation | Osteosyntéza femuru | Osteosyntéza femuru | Osteosyntéza proximálního femuru; Osteosyntéza proximálneho femuru | OS femuru
  Tibia fixation | Osteosyntéza tíbie | Osteosyntéza tibie | | OS tibie
  Patella fixation | Osteosyntéza pately | Osteosyntéza pately | | OS pately
  Calcaneus fixation | Osteosyntéza pätovej kosti | Osteosyntéza patní kosti
  Pelvic fracture fixation | Osteosyntéza panvy | Osteosyntéza pánve
  Metacarpal fixation | Osteosyntéza metakarpu | Osteosyntéza metakarpu
  Mandibular fracture fixation
  Midface fracture fixation
  External fixation* | Naloženie externého fixátora | Naložení zevního fixátoru | Zevní fixace; Vonkajšia fixácia; Externá fixácia; Aplikace zevního fixatéru; Application of external fixator | ex-fix
Removal of metalwork* | Extrakcia osteosyntetického materiálu | Extrakce osteosyntetického materiálu | Hardware removal; Removal of hardware; Extrakce kovů; Extrakcia kovov; Extrakce OS materiálu; Extrakcia OS materiálu
Closed fracture reduction* | Zatvorená repozícia zlomeniny | Zavřená repozice zlomeniny | Closed reduction of fracture; Fracture manipulation
Reduction of dislocation* | Repozícia luxácie | Repozice luxace | Joint reduction
  Shoulder reduction | Repozícia luxácie ramena | Repozice luxace ramene | Reduction of shoulder dislocation; Repozice ramene; Repozícia ramena
Cast application* | Sadrová fixácia | Sádrová fixace | Plaster cast; Naložení sádry; Naloženie sadry; Sádrová dlaha; Backslab
Splinting | Imobilizácia ortézou | Imobilizace ortézou | Splint application; Naložení ortézy; Naloženie ortézy
Skeletal traction | Skeletálna trakcia | Skeletální trakce | Kirschnerova extenze
Tendon repair* | Sutúra šľachy | Sutura šlachy | Tenorrhaphy; Sutura tendinis; Tendon suture
  Achilles tendon repair | Sutúra Achillovej šľachy | Sutura Achillovy šlachy
  Flexor tendon repair | Sutúra šľachy flexora | Sutura šlachy flexoru | Sutura flexoru
  Extensor tendon repair | Sutúra šľachy extenzora | Sutura šlachy extenzoru | Sutura extenzoru
Fasciotomy | Fasciotómia | Fasciotomie
Joint aspiration* | Punkcia kĺbu | Punkce kloubu | Arthrocentesis; Artrocentéza; Joint puncture; Kloubní punkce
  Knee aspiration | Punkcia kolena | Punkce kolene | Punkce kolenního kloubu; Punkcia kolenného kĺbu; Punctio genus
Hip hemiarthroplasty*
Wound suture*
`;
