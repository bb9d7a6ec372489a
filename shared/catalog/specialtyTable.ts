import type { ProcedureTableName } from './procedureTables';

/**
 * Rows of `id | English | Slovak | Czech | search aliases`. Profiles store the ids, so an id is
 * never changed or removed.
 */
export const SPECIALTY_TABLE = `
allergology | Allergology and clinical immunology | Klinická imunológia a alergológia | Alergologie a klinická imunologie | allergy
anaesthesiology | Anaesthesiology and intensive care | Anestéziológia a intenzívna medicína | Anesteziologie a intenzivní medicína | anesthesiology anaesthesia anesthesia anaesthetics anestezie anestézia ARO OAIM KAIM
cardiac_surgery | Cardiac surgery | Kardiochirurgia | Kardiochirurgie | cardiothoracic heart
cardiology | Cardiology | Kardiológia | Kardiologie
angiology | Angiology | Angiológia | Angiologie | vascular medicine
child_psychiatry | Child and adolescent psychiatry | Detská psychiatria | Dětská a dorostová psychiatrie
clinical_biochemistry | Clinical biochemistry | Klinická biochémia | Klinická biochemie
clinical_oncology | Clinical oncology | Klinická onkológia | Klinická onkologie | medical
clinical_pharmacology | Clinical pharmacology | Klinická farmakológia | Klinická farmakologie
dentistry | Dentistry | Zubné lekárstvo | Zubní lékařství | stomatológia stomatologie dental
dermatology | Dermatology and venereology | Dermatovenerológia | Dermatovenerologie | dermatológia dermatologie kožní kožné
emergency_medicine | Emergency medicine | Urgentná medicína | Urgentní medicína
endocrinology | Endocrinology and diabetology | Endokrinológia a diabetológia | Endokrinologie a diabetologie | diabetes
forensic_medicine | Forensic medicine | Súdne lekárstvo | Soudní lékařství
gastroenterology | Gastroenterology | Gastroenterológia | Gastroenterologie | endoscopy hepatology
gastrointestinal_surgery | Gastrointestinal surgery | Gastroenterologická chirurgia | Gastroenterologická chirurgie | colorectal visceral koloproktologie
general_practice | General practice | Všeobecné lekárstvo | Všeobecné praktické lékařství | family medicine GP VPL VLD
general_surgery | General surgery | Chirurgia | Chirurgie | všeobecná
geriatrics | Geriatrics | Geriatria | Geriatrie
gynaecology_obstetrics | Gynaecology and obstetrics | Gynekológia a pôrodníctvo | Gynekologie a porodnictví | gynecology OBGYN
haematology | Haematology and transfusion medicine | Hematológia a transfúziológia | Hematologie a transfuzní lékařství | hematology
hygiene_epidemiology | Hygiene and epidemiology | Hygiena a epidemiológia | Hygiena a epidemiologie
infectious_diseases | Infectious diseases | Infektológia | Infekční lékařství
intensive_care | Intensive care medicine | Intenzívna medicína | Intenzivní medicína | critical ICU JIP JIS
internal_medicine | Internal medicine | Vnútorné lekárstvo | Vnitřní lékařství | interní interné
interventional_radiology | Interventional radiology | Intervenčná rádiológia | Intervenční radiologie
laboratory_medicine | Laboratory medicine | Laboratórna medicína | Laboratorní medicína
maxillofacial_surgery | Maxillofacial surgery | Maxilofaciálna chirurgia | Maxilofaciální chirurgie | oral OMFS stomatochirurgie stomatochirurgia
medical_genetics | Medical genetics | Lekárska genetika | Lékařská genetika
medical_microbiology | Medical microbiology | Klinická mikrobiológia | Lékařská mikrobiologie
neonatology | Neonatology | Neonatológia | Neonatologie
nephrology | Nephrology | Nefrológia | Nefrologie | renal
neurology | Neurology | Neurológia | Neurologie
neuropsychiatry | Neuropsychiatry | Neuropsychiatria | Neuropsychiatrie
neurosurgery | Neurosurgery | Neurochirurgia | Neurochirurgie
nuclear_medicine | Nuclear medicine | Nukleárna medicína | Nukleární medicína
occupational_medicine | Occupational medicine | Pracovné lekárstvo | Pracovní lékařství
ophthalmology | Ophthalmology | Oftalmológia | Oftalmologie | eye oční očné
orthopaedics | Orthopaedics | Ortopédia | Ortopedie a traumatologie pohybového ústrojí | orthopedics surgery
otolaryngology | Otorhinolaryngology (ENT) | Otorinolaryngológia | Otorinolaryngologie a chirurgie hlavy a krku | otolaryngology ORL head neck
paediatric_neurology | Paediatric neurology | Pediatrická neurológia | Dětská neurologie | detská
paediatric_surgery | Paediatric surgery | Detská chirurgia | Dětská chirurgie | pediatric
paediatrics | Paediatrics | Pediatria | Pediatrie | pediatrics dětské
pathology | Pathology | Patologická anatómia | Patologie | patológia histopathology
plastic_surgery | Plastic surgery | Plastická chirurgia | Plastická chirurgie | hand burns popáleninová
psychiatry | Psychiatry | Psychiatria | Psychiatrie
public_health | Public health | Verejné zdravotníctvo | Veřejné zdravotnictví
pulmonology | Respiratory medicine | Pneumológia a ftizeológia | Pneumologie a ftizeologie | pulmonology plicní pľúcne
radiation_oncology | Radiation oncology | Radiačná onkológia | Radiační onkologie | radiotherapy
radiology | Radiology | Rádiológia | Radiologie a zobrazovací metody | imaging RTG RDG
rehabilitation_medicine | Physical and rehabilitation medicine | Fyziatria, balneológia a liečebná rehabilitácia | Rehabilitační a fyzikální medicína | FBLR rehabilitace
rheumatology | Rheumatology | Reumatológia | Revmatologie
thoracic_surgery | Thoracic surgery | Hrudníková chirurgia | Hrudní chirurgie | cardiothoracic
trauma_surgery | Trauma surgery | Úrazová chirurgia | Traumatologie | traumatológia traumatology chirurgie
tropical_medicine | Tropical medicine | Tropická medicína | Tropická medicína
urology | Urology | Urológia | Urologie
vascular_surgery | Vascular surgery | Cievna chirurgia | Cévní chirurgie
`;

/** The procedure tables of each procedural specialty, the most characteristic first. */
export const TABLES_BY_SPECIALTY = new Map<string, ProcedureTableName[]>([
  ['anaesthesiology', ['anaesthesia', 'bedside']],
  ['angiology', ['radiology']],
  ['cardiac_surgery', ['cardiacSurgery']],
  ['cardiology', ['cardiology']],
  ['dentistry', ['maxillofacialSurgery']],
  ['dermatology', ['dermatology']],
  ['emergency_medicine', ['bedside', 'minorSurgery', 'anaesthesia']],
  ['gastroenterology', ['endoscopy']],
  ['gastrointestinal_surgery', ['generalSurgery', 'endoscopy']],
  ['general_practice', ['minorSurgery']],
  ['general_surgery', ['generalSurgery', 'minorSurgery']],
  ['gynaecology_obstetrics', ['gynaecology']],
  ['intensive_care', ['anaesthesia', 'bedside']],
  ['interventional_radiology', ['radiology']],
  ['maxillofacial_surgery', ['maxillofacialSurgery']],
  ['neurology', ['neurology']],
  ['neurosurgery', ['neurosurgery']],
  ['ophthalmology', ['ophthalmology']],
  ['orthopaedics', ['orthopaedics', 'trauma']],
  ['otolaryngology', ['otolaryngology']],
  ['paediatric_neurology', ['neurology']],
  ['paediatric_surgery', ['paediatricSurgery', 'minorSurgery']],
  ['plastic_surgery', ['plasticSurgery', 'minorSurgery']],
  ['pulmonology', ['pulmonology']],
  ['radiology', ['radiology']],
  ['thoracic_surgery', ['thoracicSurgery']],
  ['trauma_surgery', ['trauma', 'orthopaedics', 'minorSurgery']],
  ['urology', ['urology']],
  ['vascular_surgery', ['vascularSurgery']],
]);

/** The tables of every other specialty, and of free text. */
export const DEFAULT_TABLES: ProcedureTableName[] = ['bedside'];
