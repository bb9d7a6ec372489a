export const PAEDIATRIC_SURGERY = `
Appendectomy*
Inguinal herniotomy* | Inguinálna herniotómia | Inguinální herniotomie
Umbilical hernia repair*
Orchidopexy*
Circumcision*
Hydrocele repair*
Pyloromyotomy* | Pyloromyotómia | Pyloromyotomie | Ramstedt procedure
Intussusception reduction* | Dezinvaginácia | Dezinvaginace | Desinvaginace; Reduction of intussusception
Meckel diverticulectomy | Resekcia Meckelovho divertikula | Resekce Meckelova divertiklu
Hypospadias repair | Korekcia hypospádie | Korekce hypospadie
Oesophageal atresia repair | Korekcia atrézie pažeráka | Korekce atrézie jícnu
Duodenal atresia repair | Korekcia atrézie duodena | Korekce atrézie duodena | Duodenoduodenostomy
Gastroschisis closure | Uzáver gastroschízy | Uzávěr gastroschízy
Omphalocele closure | Uzáver omfalokély | Uzávěr omfalokély | Exomphalos repair
Ladd procedure | Laddova operácia | Laddova operace
Anorectoplasty | Anorektoplastika | Anorektoplastika | | PSARP
Pull-through for Hirschsprung disease | Operácia Hirschsprungovej choroby | Operace Hirschsprungovy choroby
Kasai portoenterostomy | Portoenterostómia podľa Kasaia | Portoenterostomie dle Kasaie
Pectus excavatum repair
Scrotal exploration
Closed fracture reduction*
Osteosynthesis*
`;
