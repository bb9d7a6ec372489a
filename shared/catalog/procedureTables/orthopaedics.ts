export const ORTHOPAEDICS = `
Joint replacement | Implantácia endoprotézy | Implantace endoprotézy | Aloplastika; Kloubní náhrada | TEP; implantace TEP; implantácia TEP
  Total hip replacement* | Totálna endoprotéza bedrového kĺbu | Totální endoprotéza kyčelního kloubu | Total hip arthroplasty; Totální endoprotéza kyčle; Totálna endoprotéza bedra; Totální náhrada kyčelního kloubu | TEP; THR; THA; TEP kyčle; TEP kyčelního kloubu; TEP coxae; TEP bedra; TEP bedrového kĺbu; TEP koxy | TEP pravé kyčle; TEP levé kyčle; TEP pravého kyčel-; TEP levého kyčel-; TEP pravého bedr-; TEP ľavého bedr-; hip replacement
  Total knee replacement* | Totálna endoprotéza kolenného kĺbu | Totální endoprotéza kolenního kloubu | Total knee arthroplasty; Totální endoprotéza kolene; Totálna endoprotéza kolena; Totální náhrada kolenního kloubu | TEP; TKR; TKA; TEP kolena; TEP kolene; TEP genus | TEP kolen-; TEP pravého kolen-; TEP levého kolen-; TEP ľavého kolen-; knee replacement
  Unicompartmental knee replacement | Unikondylárna náhrada kolena | Unikondylární náhrada kolene | | UKA; UKR
  Hip hemiarthroplasty | Cervikokapitálna endoprotéza | Cervikokapitální endoprotéza | Cervikokapitální náhrada | CKP; CCEP
  Shoulder replacement | Endoprotéza ramena | Endoprotéza ramene | Shoulder arthroplasty | TEP ramene; TEP ramena
  Revision arthroplasty | Reimplantácia endoprotézy | Reimplantace endoprotézy | Revision hip replacement; Revision knee replacement | reimplantace TEP; reimplantácia TEP
Removal of joint prosthesis | Extrakcia endoprotézy | Extrakce endoprotézy | | extrakce TEP; extrakcia TEP
Arthroscopy* | Artroskopia | Artroskopie | Arthroskopie | ASK
  Knee arthroscopy* | Artroskopia kolena | Artroskopie kolene | Arthroscopia genus | ASK kolena; ASK kolene; ASK genus | artroskopie pravého kolen-; artroskopie levého kolen-; artroskopia pravého kolen-; artroskopia ľavého kolen-
    Arthroscopic meniscectomy | Artroskopická meniskektómia | Artroskopická meniskektomie | Partial meniscectomy; Parciální menisektomie | | meniscectom-; meniskektom-; menisektom-
    Meniscal repair | Sutúra menisku | Sutura menisku | Meniscus repair
    Anterior cruciate ligament reconstruction* | Plastika predného skríženého väzu | Plastika předního zkříženého vazu | ACL reconstruction; Plastika LCA; Rekonstrukce LCA; Rekonštrukcia LCA | ACLR
  Shoulder arthroscopy* | Artroskopia ramena | Artroskopie ramene | | ASK ramene; ASK ramena
  Hip arthroscopy | Artroskopia bedrového kĺbu | Artroskopie kyčle
  Ankle arthroscopy | Artroskopia členka | Artroskopie hlezna
Rotator cuff repair | Sutúra rotátorovej manžety | Sutura rotátorové manžety | Rekonstrukce rotátorové manžety; Rekonštrukcia rotátorovej manžety
Shoulder stabilisation | Stabilizácia ramena | Stabilizace ramene | Bankart repair; Latarjet procedure | | Bankart-; Latarjet-
Subacromial decompression | Subakromiálna dekompresia | Subakromiální dekomprese | Acromioplasty; Akromioplastika | SAD?
Carpal tunnel release* | Dekompresia karpálneho tunela | Dekomprese karpálního tunelu | Carpal tunnel decompression; Discize ligamentum carpi transversum | CTR; SKT | carpal tunnel surgery; operace karpálního tunel-; operácia karpálneho tunel-; carpi transvers-
Trigger finger release* | Operácia skákavého prsta | Operace lupavého prstu | A1 pulley release; Trigger thumb release; Discize poutka A1 | | digitus saltans
De Quervain release | Operácia de Quervainovej choroby | Operace de Quervainovy choroby
Tennis elbow release | Operácia epikondylitídy | Operace epikondylitidy | Operace tenisového lokte
Ganglion excision | Exstirpácia ganglia | Exstirpace ganglia | Excision of ganglion; Exstirpace ganglionu
Hallux valgus correction* | Korekcia hallux valgus | Korekce hallux valgus | Bunionectomy; Operace vbočeného palce | | hallux valgus; hallucis valgi
Hammer toe correction | Korekcia kladivkového prsta | Korekce kladívkového prstu | Hammertoe correction
Corrective osteotomy* | Korekčná osteotómia | Korekční osteotomie
  Tibial osteotomy | Osteotómia tíbie | Osteotomie tibie | | HTO
  Femoral osteotomy | Osteotómia femuru | Osteotomie femuru
  Pelvic osteotomy | Osteotómia panvy | Osteotomie pánve | Periacetabular osteotomy
  Metatarsal osteotomy | Osteotómia metatarzu | Osteotomie metatarzu | Weil osteotomy
Arthrodesis | Artrodéza | Artrodéza | Joint fusion
Synovectomy | Synovektómia | Synovektomie
Bursectomy | Burzektómia | Burzektomie | Exstirpace burzy; Exstirpácia burzy
Tenotomy | Tenotómia | Tenotomie
Bone grafting | Spongioplastika | Spongioplastika | Bone graft
Bone tumour resection | Resekcia kostného nádoru | Resekce kostního nádoru
Joint injection* | Intraartikulárna injekcia | Intraartikulární injekce | Intra-articular injection; Obstřik kloubu; Obstrek kĺbu
Infant hip ultrasound | Sonografia detských bedrových kĺbov | Sonografie dětských kyčlí
`;
