/**
 * Masculine Slovak and Czech surnames whose nominative ending is absent from their other cases:
 * "Vránovi" is Vrána and "Belkovi" is Belko, while "Tomanovi" is Toman.
 */
export const IRREGULAR_SURNAMES = `Svoboda, Sloboda, Procházka, Procháska, Kučera, Fiala, Růžička,
  Sýkora, Vrána, Straka, Liška, Bláha, Vávra, Janda, Kafka, Bárta, Skála, Hruška, Červenka,
  Kuchta, Malina, Vlna, Smetana, Kopřiva, Ryba, Sova, Koza, Mucha, Moucha, Klíma, Šíma, Tůma, Mára,
  Průša, Průcha, Říha, Vácha, Mácha, Pešta, Kubala, Kalina, Slanina, Homola, Matula, Mikula,
  Neruda, Valenta, Zima, Sláma, Brázda, Otruba, Vondra, Ondra, Kuba, Douša, Houska, Kostka, Trnka,
  Sojka, Čejka, Hrdina, Kotrba, Vrba, Zelenka, Pavelka, Havelka, Pokora, Varga, Krupa, Mišura,
  Baňa, Chalupa, Kapusta, Polievka, Repka, Žiga, Ondrejka, Hlinka, Belko, Benko, Janko, Jurko,
  Lacko, Hraško, Leško, Miško, Ďurko, Palko, Pavelko, Danko, Fedorko, Vasko, Rusko, Sabo, Szabó,
  Šebo, Ivančo, Ferko, Tomko, Šimko, Petko, Mikloško, Matejko, Michalko, Havel, Pavel, Karel, Orel,
  Kozel, Vrábel, Orol, Peter, Vaverka, Veverka, Večerka, Peterka`;
