/** Words of job titles and departments. Without a title, they do not make a name. */
export const JOB_WORDS = {
  en: `locum, senior, junior, duty, call, chief, general, specialist, specialty, associate, reg,
    intern, student, medical, medicine, officer, house, interventional, radiology, cardiology,
    urology, gastroenterology, gynaecology, gynecology, obstetrics, oncology, neurology,
    neurosurgery, dermatology, ophthalmology, anaesthetics, anesthesiology, orthopaedic,
    orthopaedics, orthopedic, orthopedics, ortho, trauma, plastic, plastics, vascular, colorectal,
    breast, thoracic, cardiothoracic, cardiac, spinal, paediatric, pediatric, emergency, pain,
    respiratory, renal, transplant, bariatric, endocrine, maxillofacial, oral, upper, gi, ent, mc,
    camera, bedside`,
  sk: `službukonajúci, službukonajúca, slúžiaci, služba, sekundárny, sekundárna, medik, medička,
    chirurgia, ortopédia, urológia, gynekológia, traumatológia, rádiológia, kardiológia, kamera`,
  cs: `službukonající, sloužící, sekundární, chirurgie, ortopedie, urologie, gynekologie,
    traumatologie, radiologie, kardiologie`,
};
