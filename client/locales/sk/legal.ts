export const legal = {
  readFullNotice: 'Prečítať celé upozornenie',
  header: 'Právne informácie',
  version: 'Verzia {{version}}',
  acceptedOn: 'potvrdená {{date}}',
  company: {
    title: 'Kto aplikáciu prevádzkuje',
    missing: 'V tomto zostavení nie je uvedený prevádzkovateľ.',
  },
  notice: {
    tab: 'Upozornenie',
    title: 'Sutura nie je zdravotnícka pomôcka',
    sections: {
      purpose: {
        title: 'Na čo slúži',
        body: 'Sutura je súkromný denník, do ktorého si lekári zapisujú výkony, ktoré vykonávajú, pri ktorých asistujú alebo ktoré pozorujú, a sledujú v ňom ciele svojej prípravy.',
      },
      noAdvice: {
        title: 'Žiadna diagnóza, liečba ani rada',
        body: 'Sutura nie je zdravotnícka pomôcka. Neposkytuje diagnózu, liečbu ani lekárske rady. Nikdy sa podľa nej nerozhodujte o pacientovi.',
      },
      notOfficial: {
        title: 'Nejde o úradný záznam',
        body: 'Nie je zdravotnou dokumentáciou pacienta a nenahrádza váš oficiálny záznamník výkonov. O tom, čo sa uznáva, rozhoduje váš študijný program. Každý cieľ si podľa neho overte.',
      },
      drafts: {
        title: 'Návrh môže byť chybný',
        body: 'Zo skenu alebo diktátu vzniká návrh automaticky a softvér sa môže pomýliť. Skontrolujte každé zvýraznené pole. Do denníka sa nič nezapíše, kým to nepotvrdíte uložením.',
      },
      sent: {
        title: 'Čo opúšťa váš telefón',
        body: 'Fotografia telefón nikdy neopustí. Text sa z nej prečíta priamo v ňom, odstránia sa údaje pacienta a na náš server v EÚ sa odošle len zvyšok. Odstraňovanie je automatické a môže niečo prehliadnuť, preto údaje pacienta podľa možnosti zakryte.\n\nDiktát sa odosiela ako zvuk, preto meno pacienta neuvádzajte.',
      },
      kept: {
        title: 'Čo sa uchováva',
        body: 'Server spracúva text a zvuk len v pamäti a neukladá ich. Uložené záznamy sa uchovávajú zašifrované v telefóne aj na serveri. Bez pripojenia čaká sken alebo diktát zašifrovaný v telefóne a po 24 hodinách sa zahodí.',
      },
      hospital: {
        title: 'Platia pravidlá vášho pracoviska',
        body: 'Naďalej platí povinnosť mlčanlivosti aj pravidlá vašej nemocnice o fotografovaní dokumentácie. Ak fotografovanie nedovoľujú, pridajte záznam ručne.',
      },
    },
  },
  terms: {
    tab: 'Podmienky',
    title: 'Podmienky používania',
    sections: {
      service: {
        title: 'Služba',
        body: 'Tieto podmienky sú dohodou medzi vami a prevádzkovateľom uvedeným nižšie. Sutura je osobný denník pre lekárov a nie je zdravotnícka pomôcka. Upozornenie je súčasťou týchto podmienok.',
      },
      account: {
        title: 'Váš účet',
        body: 'Účet je určený pre jednu osobu. Prihlasujete sa kódom z e-mailu, preto si schránku chráňte a použite adresu, ktorá vám zostane aj po zmene zamestnania.',
      },
      content: {
        title: 'Vaše záznamy',
        body: 'Záznamy patria vám a za ich správnosť zodpovedáte vy. Nezadávajte nič, čo identifikuje pacienta, a skenujte len dokumenty, ktoré smiete fotografovať.',
      },
      plans: {
        title: 'Bezplatná verzia a Premium',
        body: 'Bezplatná verzia zahŕňa neobmedzený počet záznamov, {{scans}} skenov a {{voice}} diktátov mesačne a {{milestones}} míľniky. Premium tieto limity ruší a pridáva export do PDF, CSV a filtrovaný export. Každý účet ho môže raz vyskúšať na {{trialDayCount}} dní bez platby. Predplatné, ak je v ponuke, sa kupuje a ruší v obchode s aplikáciami. Po skončení Premium sa nič neskryje ani nevymaže.',
      },
      availability: {
        title: 'Dostupnosť',
        body: 'Denník funguje aj bez pripojenia. Synchronizácia, skeny a diktáty potrebujú náš server, ktorý môže byť občas nedostupný. Nesynchronizovaný záznam existuje len vo vašom telefóne. Nemôžeme zaručiť, že zamestnávateľ alebo vzdelávacia ustanovizeň export uzná. Vaše práva spotrebiteľa tým nie sú dotknuté.',
      },
      changes: {
        title: 'Zmeny a ukončenie',
        body: 'Keď sa tieto dokumenty zmenia, aplikácia vás požiada o nové potvrdenie. Dohodu môžete kedykoľvek ukončiť vymazaním účtu v Profile.',
      },
    },
  },
  privacy: {
    tab: 'Súkromie',
    title: 'Ochrana súkromia',
    sections: {
      stored: {
        title: 'Čo ukladáme a prečo',
        body: 'Prevádzkovateľom vašich osobných údajov je spoločnosť uvedená nižšie. Na plnenie dohody s vami ukladáme vašu e-mailovú adresu, profil, potvrdenie podmienok, záznamy, míľniky, odznaky a pokrok, stav predplatného, mesačný počet skenov a diktátov a náhodné identifikátory vašich prihlásení a zariadení.',
      },
      captures: {
        title: 'Skeny a diktáty',
        body: 'Aplikácia vymaže svoju kópiu fotografie hneď po prečítaní textu, originál v galérii zostáva. Text bez údajov pacienta alebo nahrávka sa spracuje v pamäti našich serverov. Neukladá sa, nezapisuje sa do protokolov ani sa nepoužíva na trénovanie. Približne deň uchovávame len odtlačok, z ktorého sa obsah nedá obnoviť, aby sa opakované odoslanie počítalo raz.',
      },
      security: {
        title: 'Kde sú dáta a ako sú chránené',
        body: 'Naše servery sú v EÚ. Denník je v telefóne zašifrovaný kľúčom z jeho zabezpečeného úložiska a na serveri samostatným kľúčom vášho účtu. Tento kľúč má server, aby sa denník dal obnoviť v novom telefóne. Exportované súbory zašifrované nie sú.\n\nNa ochranu pred zneužitím, čo je náš oprávnený záujem, najviac približne deň počítame požiadavky podľa odtlačku IP adresy a e-mailu.',
      },
      recipients: {
        title: 'Kto ďalší dostáva dáta',
        body: 'Vaše dáta nepredávame a nepoužívame reklamu ani analytiku. V našom mene ich spracúvajú poskytovatelia hostingu a e-mailu.\n\nText vo vašom telefóne číta knižnica ML Kit od spoločnosti Google. Obrázky ani text neodosiela, môže však spoločnosti Google, aj mimo EÚ, posielať technické údaje, napríklad model telefónu, verziu aplikácie, údaje o rýchlosti a identifikátor inštalácie. Aplikácia pre Android je nastavená tak, aby ich neodosielala. V systéme iOS sa vypnúť nedajú.',
      },
      retention: {
        title: 'Ako dlho',
        body: 'Dáta uchovávame, kým ich nevymažete. Z vymazaného záznamu zostane len identifikátor, zdroj a časové údaje. Z vymazaného účtu zostane len náhodný identifikátor, aby sa dáta vymazali aj z vašich ďalších telefónov. V zašifrovaných zálohách zostávajú vymazané dáta do ich vyradenia a pri obnove zálohy sa vymazaný účet odstráni znova.',
      },
      rights: {
        title: 'Vaše práva',
        body: 'V Profile môžete bezplatne opraviť svoje údaje, exportovať všetky dáta a vymazať účet. Ak chcete spracúvanie obmedziť alebo proti nemu namietať, napíšte na adresu uvedenú nižšie. Sťažnosť môžete podať aj úradu na ochranu osobných údajov vo svojej krajine.',
      },
    },
  },
};
