import { listProcedures } from '@shared/catalog';
import { createLazyGetter } from '@shared/lazy';
import type { Token } from '../parsing/tokens';
import { createStemVocabulary, createVocabulary } from '../parsing/vocabulary';
import { EPONYMS } from './eponyms';

const MIN_CATALOG_WORD_LENGTH = 4;

/** Anatomy and diseases. The names of procedures come from the catalog. */
export const CLINICAL_WORDS = createVocabulary(`
  slabin*, třísel*, třísl*, ingvin*, pupoč*, pupeč*, pupk*, brušn*, břišn*, žlč*, žluč*, črev*,
  střev*, žalúd*, pečeň*, jater*, oblič*, ledvin*, močov*, mechúr*, měchýř*, prostat*, pľúc*, plic*,
  srdc*, srdeč*, hrudn*, ciev*, cévn*, žiln*, žilov*, tepn*, kŕčov*, křečov*, mozg*, mozk*, nervov*,
  bedr*, kyčel*, kyčl*, kolenn*, koleno, kolena, ramen*, členk*, kotník*, kĺb*, kloub*, kostn*, kožn*,
  šľach*, svalov*, štítn*, prsn*, matern*, dělo*, nosn*, nosov*, ušn*, očn*, tlakov*, tukov*, šedý,
  sivý, slepé, ľav*, levá, levé, levý, levého, levou, levostran*, pravá, pravé, pravý, pravého, pravej,
  pravou, pravú, pravostran*, obojstran*, oboustran*, prietrž*, kýl*, apend*, chole*, absces*,
  ileus, zápal*, zánět*, krvác*, bolest*, úraz*, vred*, cyst*, polyp*, varix*, recidiv*, diabet*,
  bubien*, inkontin*, obezit*, *pénia, *penie, *glosia, *glosie, *mastia, *mastie,
  obézn*, polymorbid*, mimod*, mimom*, tehot*, potrat*, torz*, rakovin*, infarkt*, výpot*, *ický, *ická,
  *ické, *ickú, *ickou, *óza, *ózu, *ózou, *óm,
  abdom*, ankle, append*, arter*, bladder, bowel, breast, cancer, carpal, cataract, chest, colon,
  femoral, gallb*, galls*, inguinal, kidney, liver, lumbar, lung, renal, shoulder, thyroid, umbilical, vein*,
  varicose, wrist, aneur*, pregnan*, gravid*, ruptur*, ulc*, prolaps*, fistul*, fisur*, fissur*, gangr*,
  metast*, ascit*, seps*, hyper*, hypo*, dys*, hemo*, haem*, hemat*, hydro*, pneum*, ductus, hallux,
  disease, disorder, syndrome, injur*, lesion, lump, mass, nodul*, tear, bleed, pain, colic, breech,
  stone*, calcul*, piles, varices, fibroid*, goitre, goiter, bunion, quinsy, jaundice, stroke, arrest,
  burns, bite, caries, reflux, volvulus, empy*, embol*, thromb*, malign*, neoplas*, deform*, obes*,
  angina, flutter, melaena, meléna, epistax*, achal*, keloid, STEMI, NSTEMI, groin, scalp, thigh,
  foot, hand, nose, pruh, struma, kolika, kameň, kámen, ikterus, flegmón*, dekubit*, znamienk*,
  znaménk*, hrčk*, bulk*, výhřez, výduť, zrasty, konečník*, vaječník*, varle*, slepák, lapk*, tepk*,
  *oma, *thorax, *torax, *pathy, *patia, *patie, *émia, *émie, *úria, *urie, *algia, *plasia, *cele,
  *kéla, *rhage, *phagia, *cardia, *spadias, *cephalus, *cefalus, *ism, *gram, *lýza, *déza`);

const CATALOG_WORDS = createStemVocabulary(
  () => listProcedures().flatMap(({ names, synonyms }) => [...Object.values(names), ...synonyms]),
  MIN_CATALOG_WORD_LENGTH,
);

const getCatalogAbbreviations = createLazyGetter(
  () =>
    new Set(
      listProcedures().flatMap(({ abbreviations }) =>
        abbreviations.flatMap((text) => [text, text.toLowerCase()]),
      ),
    ),
);

export function isProcedureAbbreviation({ text }: Token): boolean {
  return getCatalogAbbreviations().has(text);
}

/** Unlike `COMMON_WORDS`, a medical term counts as a name when the evidence is strong. */
export function isMedicalTerm(token: Token): boolean {
  return (
    isProcedureAbbreviation(token) ||
    CATALOG_WORDS.hasWord(token) ||
    // Without accents, the ending of `Růžička` is that of `ischemická`.
    (CLINICAL_WORDS.hasWord(token) && !/[^l]ičk[aeou]+$/i.test(token.text)) ||
    EPONYMS.hasWord(token)
  );
}
