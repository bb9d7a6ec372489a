export const GYNAECOLOGY = `
Caesarean section* | Cisársky rez | Císařský řez | Sectio caesarea; Caesarean delivery | SC; LSCS; C-section | císařského řez-; císařským řez-; při císařském řez-; cisárskeho rez-; cisárskym rez-; pri cisárskom rez-; elective caesarean; emergency caesarean
Spontaneous vaginal delivery* | Spontánny pôrod | Spontánní porod | Normal vaginal delivery; Normal delivery; Spontaneous delivery; Partus spontaneus; Vedení spontánního porodu; Vedenie spontánneho pôrodu; Spontánní vaginální porod; Spontánny vaginálny pôrod | SVD; NVD | spontánního vaginálního porod-; spontánneho vaginálneho pôrod-; vaginal delivery
Operative vaginal delivery* | Vaginálna extrakčná operácia | Vaginální extrakční operace | Instrumental delivery; Assisted vaginal delivery; Operativní vaginální porod
  Vacuum extraction | Vákuumextrakcia | Vakuumextrakce | Ventouse delivery; Vacuum-assisted delivery | VEX | ventouse
  Forceps delivery | Kliešťový pôrod | Klešťový porod | Partus per forcipem; Porod per forcipem
Breech delivery | Pôrod koncom panvovým | Porod koncem pánevním
External cephalic version | Vonkajší obrat plodu | Zevní obrat plodu | | ECV
Episiotomy | Epiziotómia | Epiziotomie
Perineal tear repair* | Ošetrenie pôrodného poranenia | Ošetření porodního poranění | Perineal repair; Sutura hráze; Sutúra hrádze; Sutura ruptury perinea
Manual removal of placenta | Manuálna lýza placenty | Manuální lýze placenty | Manuální vybavení placenty; Manuálne vybavenie placenty; Lysis manualis placentae | MROP
Postpartum uterine exploration | Revízia dutiny maternice po pôrode | Revize dutiny děložní po porodu | Manuální revize dutiny děložní; Manuálna revízia dutiny maternice; Postpartum curettage; Revisio cavi uteri post partum | RCUI; RCUM; RCUI po porodu; RCUI po pôrode; RCUI post partum
Surgical management of miscarriage | Revízia dutiny maternice po potrate | Revize dutiny děložní po potratu | Evacuation of retained products of conception | RCUI; ERPC; SMM; RCUI po potratu; RCUI po potrate
Surgical termination of pregnancy | Umelé prerušenie tehotenstva | Umělé přerušení těhotenství | Interrupce; Interrupcia; Surgical abortion; Umělé ukončení těhotenství | UPT; UUT
Cervical cerclage | Serkláž krčka maternice | Cerkláž děložního hrdla
Amniocentesis | Amniocentéza | Amniocentéza | | AMC
Chorionic villus sampling | Odber choriových klkov | Odběr choriových klků | | CVS?
Obstetric ultrasound* | Pôrodnícke ultrazvukové vyšetrenie | Porodnické ultrazvukové vyšetření | Porodnický ultrazvuk; Pôrodnícky ultrazvuk; Fetal ultrasound; Fetal biometry; Biometrie plodu; Biometria plodu; Anomaly scan | porodnický UZ; pôrodnícke USG; UZ plodu; USG plodu
Gynaecological ultrasound* | Gynekologické ultrazvukové vyšetrenie | Gynekologické ultrazvukové vyšetření | Gynekologický ultrazvuk; Gynecologic ultrasound; Transvaginal ultrasound; Vaginální ultrazvuk; Vaginálny ultrazvuk | TVUS; gynekologický UZ; gynekologické USG
Hysteroscopy* | Hysteroskopia | Hysteroskopie | | HSK
  Diagnostic hysteroscopy | Diagnostická hysteroskopia | Diagnostická hysteroskopie
  Operative hysteroscopy | Operačná hysteroskopia | Operační hysteroskopie | Hysteroscopic polypectomy; Hysteroskopická polypektomie
Dilatation and curettage* | Kyretáž maternice | Kyretáž dělohy | Dilation and curettage; Uterine curettage; Separovaná abraze; Frakcionovaná kyretáž; Separovaná kyretáž; Probatorní kyretáž; Abrasio cavi uteri | D&C
Endometrial ablation | Ablácia endometria | Ablace endometria
Hysterectomy* | Hysterektómia | Hysterektomie | Hysterectomia | HYE
  Abdominal hysterectomy | Abdominálna hysterektómia | Abdominální hysterektomie | Hysterectomia abdominalis | TAH
  Vaginal hysterectomy | Vaginálna hysterektómia | Vaginální hysterektomie | Hysterectomia vaginalis
    Laparoscopically assisted vaginal hysterectomy | Laparoskopicky asistovaná vaginálna hysterektómia | Laparoskopicky asistovaná vaginální hysterektomie | | LAVH
  Laparoscopic hysterectomy | Laparoskopická hysterektómia | Laparoskopická hysterektomie | | TLH; LASH?
Myomectomy | Myomektómia | Myomektomie | Enukleace myomu; Enukleácia myómu
Salpingectomy* | Salpingektómia | Salpingektomie
  Laparoscopic salpingectomy | Laparoskopická salpingektómia | Laparoskopická salpingektomie
Oophorectomy | Ovarektómia | Ovarektomie | Ooforektomie; Ovariectomy
  Salpingo-oophorectomy* | Adnexektómia | Adnexektomie | Adnexectomy | BSO
    Laparoscopic salpingo-oophorectomy | Laparoskopická adnexektómia | Laparoskopická adnexektomie
Ovarian cystectomy* | Enukleácia cysty ovária | Enukleace cysty ovaria | Cystektomie ovaria; Cystektómia ovária; Exstirpace ovariální cysty
Tubal sterilisation | Tubárna sterilizácia | Tubární sterilizace | Tubal ligation
  Laparoscopic sterilisation | Laparoskopická sterilizácia | Laparoskopická sterilizace
Cervical conisation* | Konizácia krčka maternice | Konizace děložního čípku | Cone biopsy; Conisatio | LLETZ; LEEP | konizac-; conization
Colposcopy* | Kolposkopia | Kolposkopie
Colporrhaphy | Pošvová plastika | Poševní plastika | Kolporafie; Vaginal wall repair
Sacrocolpopexy | Sakrokolpopexia | Sakrokolpopexe
Mid-urethral sling | Suburetrálna páska | Suburetrální páska | Tension-free vaginal tape | TVT; TOT?
Bartholin cyst marsupialisation | Marsupializácia Bartholiniho žľazy | Marsupializace Bartholiniho žlázy
Vulvectomy | Vulvektómia | Vulvektomie
Intrauterine device insertion | Zavedenie vnútromaternicového telieska | Zavedení nitroděložního tělíska | IUD insertion; Zavedení IUD; Zavedenie IUD
Oocyte retrieval | Odber oocytov | Odběr oocytů | Egg collection | OPU
Diagnostic laparoscopy*
`;
