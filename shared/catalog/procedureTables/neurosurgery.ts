export const NEUROSURGERY = `
Craniotomy* | Kraniotómia | Kraniotomie
Decompressive craniectomy* | Dekompresívna kraniektómia | Dekompresivní kraniektomie | Dekompresní kraniektomie; Hemicraniectomy
Cranioplasty* | Kranioplastika | Kranioplastika
Burr hole trepanation | Trepanačný návrt | Trepanační návrt | Trepanace lebky; Burr hole
Subdural haematoma evacuation* | Evakuácia subdurálneho hematómu | Evakuace subdurálního hematomu | Evacuation of subdural haematoma; Evakuace chronického subdurálního hematomu; Evakuácia chronického subdurálneho hematómu | evakuace SDH; evakuácia SDH
Epidural haematoma evacuation | Evakuácia epidurálneho hematómu | Evakuace epidurálního hematomu | Extradural haematoma evacuation | evakuace EDH; evakuácia EDH
Intracerebral haematoma evacuation | Evakuácia intracerebrálneho hematómu | Evakuace intracerebrálního hematomu
Brain tumour resection* | Resekcia nádoru mozgu | Resekce nádoru mozku | Glioma resection; Resekce gliomu; Resekcia gliómu; Exstirpace tumoru mozku
Meningioma resection | Exstirpácia meningeómu | Exstirpace meningeomu
Stereotactic brain biopsy | Stereotaktická biopsia mozgu | Stereotaktická biopsie mozku
Transsphenoidal pituitary surgery | Transsfenoidálna resekcia adenómu hypofýzy | Transsfenoidální resekce adenomu hypofýzy | Hypophysectomy
Aneurysm clipping | Klipovanie aneuryzmy | Klipování aneuryzmatu | Clipping aneuryzmatu
External ventricular drain insertion* | Vonkajšia komorová drenáž | Zevní komorová drenáž | External ventricular drainage | EVD; ZKD
Ventriculoperitoneal shunt* | Ventrikuloperitoneálny shunt | Ventrikuloperitoneální shunt | Ventrikuloperitoneální drenáž | VP shunt
Intracranial pressure monitor insertion | Zavedenie ICP senzora | Zavedení ICP čidla | ICP bolt
Endoscopic third ventriculostomy | Endoskopická ventrikulostómia tretej komory | Endoskopická ventrikulostomie třetí komory | | ETV
Microvascular decompression | Mikrovaskulárna dekompresia | Mikrovaskulární dekomprese | | MVD
Deep brain stimulation | Hlboká mozgová stimulácia | Hluboká mozková stimulace | | DBS
Discectomy* | Diskektómia | Diskektomie | Diskectomy; Exstirpace hernie disku; Exstirpácia hernie disku
  Microdiscectomy | Mikrodiskektómia | Mikrodiskektomie
  Anterior cervical discectomy and fusion | Predná krčná diskektómia s fúziou | Přední krční diskektomie s fúzí | | ACDF
Laminectomy* | Laminektómia | Laminektomie | Hemilaminectomy
Spinal fusion* | Stabilizácia chrbtice | Stabilizace páteře | Spondylodéza; Spondylodesis; Transpedikulární stabilizace; Transpedikulárna stabilizácia; Lumbar fusion | TLIF; PLIF; ALIF
  Anterior cervical discectomy and fusion
Vertebroplasty | Vertebroplastika | Vertebroplastika
Kyphoplasty | Kyfoplastika | Kyfoplastika
Ulnar nerve decompression | Dekompresia ulnárneho nervu | Dekomprese ulnárního nervu | Cubital tunnel release
Carpal tunnel release*
`;
