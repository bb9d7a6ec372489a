export const VASCULAR_SURGERY = `
Varicose vein surgery* | Operácia varixov | Operace varixů | Varicectomy; Varixektomie; Operace křečových žil; Operácia kŕčových žíl
  Saphenous vein stripping | Stripping veľkej safény | Stripping velké safény | Stripping VSM; Vein stripping; Safenektomie
  Crossectomy | Krosektómia | Krosektomie | Saphenofemoral ligation; Crossektomie
  Phlebectomy | Flebektómia | Flebektomie | Exstirpace varixů; Exstirpácia varixov; Stab avulsions
  Endovenous ablation | Endovenózna ablácia | Endovenózní ablace | Endovenous laser ablation; Endovenózní laserová ablace | EVLA; EVLT; RFA VSM
Venous sclerotherapy | Sklerotizácia žíl | Sklerotizace žil | Foam sclerotherapy
Endarterectomy | Endarterektómia | Endarterektomie
  Carotid endarterectomy* | Karotická endarterektómia | Karotická endarterektomie | Endarterektomie karotidy; Endarterektomie ACI; Endarterektómia ACI | CEA; KEA
  Femoral endarterectomy | Femorálna endarterektómia | Femorální endarterektomie
Peripheral arterial bypass* | Periférny cievny bypass | Periferní cévní bypass
  Femoropopliteal bypass | Femoropopliteálny bypass | Femoropopliteální bypass | Fem-pop bypass | FP bypass
  Femorodistal bypass | Femorokrurálny bypass | Femorokrurální bypass | Pedal bypass; Pedální bypass
  Femorofemoral bypass | Femorofemorálny bypass | Femorofemorální bypass
  Axillofemoral bypass | Axilofemorálny bypass | Axilofemorální bypass
Aortobifemoral bypass | Aortobifemorálny bypass | Aortobifemorální bypass | | ABF
Open aortic aneurysm repair* | Resekcia aneuryzmy brušnej aorty | Resekce aneuryzmatu břišní aorty | Open AAA repair; Resekce AAA; Resekcia AAA
Endovascular aneurysm repair* | Implantácia aortálneho stentgraftu | Implantace aortálního stentgraftu | | EVAR; TEVAR; FEVAR
Embolectomy* | Embolektómia | Embolektomie | Thromboembolectomy; Trombembolektomie
Surgical thrombectomy | Chirurgická trombektómia | Chirurgická trombektomie
Arteriovenous fistula creation* | Založenie artériovenóznej fistuly | Založení arteriovenózního zkratu | AV fistula creation; AV fistula formation; Založení AV shuntu; Založení AV zkratu; Založenie AV fistuly | AVF?; založení AVF; založenie AVF
Arterial repair | Sutúra tepny | Sutura tepny | Arteriorrhaphy
Profundoplasty | Profundoplastika | Profundoplastika | Profundaplasty
Pseudoaneurysm repair | Resekcia pseudoaneuryzmy | Resekce pseudoaneuryzmatu
Limb amputation* | Amputácia končatiny | Amputace končetiny | Leg amputation; Amputace dolní končetiny; Amputácia dolnej končatiny | | amputace DK; amputace PDK; amputace LDK; amputácia DK; amputácia PDK; amputácia ĽDK; amputation; amputace; amputácia
  Above-knee amputation | Amputácia v stehne | Amputace ve stehně | Above knee amputation; Transfemoral amputation; Stehenní amputace; Transfemorální amputace; Amputatio femoris | AKA?
  Below-knee amputation | Amputácia v predkolení | Amputace v bérci | Below knee amputation; Transtibial amputation; Bércová amputace; Amputatio cruris | BKA
  Transmetatarsal amputation | Transmetatarzálna amputácia | Transmetatarzální amputace | Forefoot amputation | TMA?
  Finger or toe amputation | Amputácia prsta | Amputace prstu | Toe amputation; Finger amputation; Amputatio digiti; Amputace palce; Amputácia palca
Peripheral angioplasty*
`;
