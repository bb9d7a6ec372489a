import type { TermTable } from './types';

/** Latin terms occur in documents of every language. */
export const latinTerms: TermTable = {
  procedure: `operatio`,
  preoperative: `ante op|operationem`,
  postoperative: `post operationem`,
  procedureName: `*ectomia, *plastica, *scopia, *rrhaphia, *synthesis, *plantatio, resectio,
    excisio, incisio, exstirpatio, extirpatio, amputatio, repositio, extractio, punctio, revisio,
    ablatio, abrasio, conisatio, circumcisio, evacuatio, discisio, enucleatio, sectio,
    sectio caesarea, trepanatio, reconstructio, decompressio, exploratio, excochleatio,
    exarticulatio, kasai, norwood, bentall*, fontan, latarjet*, sistrunk*, karydakis*, delorme,
    *opexis, lysis manualis`,
  condition: `fractura, ruptura, luxatio, laesio, ulcus, vulnus, abscessus, cystis, morbus,
    perforatio, retentio, torsio, combustio, insufficientia, graviditas, abortus, cataracta, amotio,
    descensus, prolapsus, polypus, neoplasma, uterus myomatosus, sinus pilonidalis,
    unguis incarnatus, dens retentus, corpus alienum, haemorrhagia, contusio, distorsio,
    dehiscentia, occlusio, obstructio, strictura, fissura, phlegmone, gangraena, residua,
    placenta adhaerens|accreta,
    ca mammae|recti|coli|ventriculi|prostatae|pulmonis|vulvae|cervicis|ovarii|endometrii|renis|laryngis|vesicae|sigmoidei|caeci,
    ca prsu|prsníka|rekta|sigmy|prostaty|plic|pľúc|vulvy|ovaria|endometria|pankreatu|pankreasu|žaludku|žalúdka,
    coxa vara|valga, pes equinovarus|planus|planovalgus, genu varum|valgum, digitus malleus|saltans,
    partus praematurus, cicatrix, stenosis, syndroma, dystopia, deviatio, degeneratio, invaginatio,
    incontinentia, abruptio, radix relicta,
    tu hilu|mammae|coli|recti|renis|cerebri|pulmonis|vesicae|pľúc|plic|ledviny|obličky, fract,
    dens impactus|semiretentus, dentitio difficilis, lichen,
    ca basocellulare|spinocellulare|cutis|linguae|corporis|hepatis|pancreatis|oesophagi, pemphig*,
    pemfig*,
    fr pertroch*|subtroch*|colli|radii|ulnae|malleol*|bimalleol*|femoris|tibiae|humeri|claviculae|patellae|olecrani|calcanei|ossis|diaph*|cruris|antebrach*|mandibulae,
    cerumen, dens retinatus, otapostasis, foramen maculae, vegetationes adenoideae, frenulum breve,
    discisio tendinis, cat nuclearis|senilis|corticalis|matura`,
  laterality: `l dx|sin|dex|utr, o dx|sin, dx, sin, bilat`,
};

export const latinAbbreviations = `dx, dex, sin, lat, bilat, utr, sec, fr, fract, disloc, gr, dig,
  lig, med, inf, sup, ant, post, dist, prox, ext, extr, int, art, reg, ac, chr, ca, tu, aa, vv, nn,
  sy, gl, gll, lob, segm, vert, oss, dors, superf, ing, abd, cerv, lumb, later, bilater, vuln, lac`;
