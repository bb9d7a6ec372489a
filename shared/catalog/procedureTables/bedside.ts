export const BEDSIDE = `
Peripheral venous cannulation* | Kanylácia periférnej žily | Kanylace periferní žíly | IV cannulation; Zavedení periferního žilního katétru | PŽK; PVK
Central venous catheter insertion*
Arterial blood gas sampling* | Odber artériovej krvi | Odběr arteriální krve | Arterial puncture; Arteriální Astrup | ABG
Urinary catheterisation* | Katetrizácia močového mechúra | Katetrizace močového měchýře | Urethral catheterisation; Foley catheter insertion; Zavedení močového katétru; Zavedenie močového katétra; Cévkování; Cievkovanie | PMK
Nasogastric tube insertion* | Zavedenie nazogastrickej sondy | Zavedení nazogastrické sondy | NG tube insertion | NGS; NGT
Lumbar puncture* | Lumbálna punkcia | Lumbální punkce | Spinal tap; Punctio lumbalis | LP
Thoracentesis* | Pleurálna punkcia | Pleurální punkce | Thoracocentesis; Pleural tap; Pleural aspiration; Hrudní punkce; Punkce hrudníku; Punkcia hrudníka; Torakocentéza; Punkce fluidotoraxu; Punkcia fluidotoraxu
Chest drain insertion* | Drenáž hrudníka | Hrudní drenáž | Chest drain; Chest tube insertion; Chest tube placement; Tube thoracostomy; Intercostal drain; Hrudná drenáž; Zavedení hrudního drénu; Zavedenie hrudného drénu; Drenáž pleurální dutiny; Drenáž pleurálnej dutiny | ICD?
Needle chest decompression | Ihlová dekompresia hrudníka | Jehlová dekomprese hrudníku | Needle thoracostomy
Abdominal paracentesis* | Punkcia ascitu | Punkce ascitu | Ascitic tap; Ascitic drain; Břišní paracentéza; Abdominálna paracentéza
Cardiopulmonary resuscitation* | Kardiopulmonálna resuscitácia | Kardiopulmonální resuscitace | Advanced life support | CPR; KPR; KPCR
Defibrillation | Defibrilácia | Defibrilace
Electrical cardioversion*
Intraosseous access | Intraoseálny vstup | Intraoseální vstup
Gastric lavage | Výplach žalúdka | Výplach žaludku
Bone marrow aspiration* | Punkcia kostnej drene | Punkce kostní dřeně | Sternální punkce; Sternálna punkcia
Bone marrow biopsy | Trepanobiopsia | Trepanobiopsie | Trephine biopsy
Blood transfusion | Transfúzia krvi | Krevní transfuze | Podání transfuze; Podanie transfúzie
Dialysis catheter insertion | Zavedenie dialyzačného katétra | Zavedení dialyzačního katétru
Haemodialysis | Hemodialýza | Hemodialýza | | IHD?; CVVHD
Abdominal ultrasound* | Ultrasonografia brucha | Ultrasonografie břicha | Sonografie břicha; Sonografia brucha; Ultrazvuk břicha | USG brucha; UZ břicha; SONO břicha
Point-of-care ultrasound | Ultrasonografia pri lôžku | Ultrasonografie u lůžka | Bedside ultrasound | POCUS; eFAST; FAST?
Neonatal resuscitation | Resuscitácia novorodenca | Resuscitace novorozence
Umbilical catheterisation | Kanylácia pupočníkových ciev | Kanylace pupečníkových cév | | UVC; UAC
`;
