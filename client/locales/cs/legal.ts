export const legal = {
  readFullNotice: 'Přečíst celé upozornění',
  header: 'Právní informace',
  version: 'Verze {{version}}',
  acceptedOn: 'potvrzena {{date}}',
  company: {
    title: 'Kdo aplikaci provozuje',
    missing: 'V tomto sestavení není uveden provozovatel.',
  },
  notice: {
    tab: 'Upozornění',
    title: 'Sutura není zdravotnický prostředek',
    sections: {
      purpose: {
        title: 'K čemu slouží',
        body: 'Sutura je soukromý deník, do kterého si lékaři zapisují výkony, které provádějí, u kterých asistují nebo které pozorují, a sledují v něm cíle své přípravy.',
      },
      noAdvice: {
        title: 'Žádná diagnóza, léčba ani rada',
        body: 'Sutura není zdravotnický prostředek. Neposkytuje diagnózu, léčbu ani lékařské rady. Nikdy se podle ní nerozhodujte o pacientovi.',
      },
      notOfficial: {
        title: 'Nejde o úřední záznam',
        body: 'Není zdravotnickou dokumentací pacienta a nenahrazuje váš oficiální logbook. O tom, co se uznává, rozhoduje váš vzdělávací program. Každý cíl si podle něj ověřte.',
      },
      drafts: {
        title: 'Návrh může být chybný',
        body: 'Ze skenu nebo diktátu vzniká návrh automaticky a software se může splést. Zkontrolujte každé zvýrazněné pole. Do deníku se nic nezapíše, dokud to nepotvrdíte uložením.',
      },
      sent: {
        title: 'Co opouští váš telefon',
        body: 'Fotografie telefon nikdy neopustí. Text se z ní přečte přímo v něm, odstraní se údaje pacienta a na náš server v EU se odešle jen zbytek. Odstraňování je automatické a může něco přehlédnout, proto údaje pacienta pokud možno zakryjte.\n\nDiktát se odesílá jako zvuk, proto jméno pacienta neuvádějte.',
      },
      kept: {
        title: 'Co se uchovává',
        body: 'Server zpracovává text a zvuk jen v paměti a neukládá je. Uložené záznamy se uchovávají zašifrované v telefonu i na serveru. Bez připojení čeká sken nebo diktát zašifrovaný v telefonu a po 24 hodinách se zahodí.',
      },
      hospital: {
        title: 'Platí pravidla vašeho pracoviště',
        body: 'Nadále platí povinnost mlčenlivosti i pravidla vaší nemocnice o fotografování dokumentace. Pokud fotografování nedovolují, přidejte záznam ručně.',
      },
    },
  },
  terms: {
    tab: 'Podmínky',
    title: 'Podmínky používání',
    sections: {
      service: {
        title: 'Služba',
        body: 'Tyto podmínky jsou dohodou mezi vámi a provozovatelem uvedeným níže. Sutura je osobní deník pro lékaře a není zdravotnický prostředek. Upozornění je součástí těchto podmínek.',
      },
      account: {
        title: 'Váš účet',
        body: 'Účet je určen pro jednu osobu. Přihlašujete se kódem z e-mailu, proto si schránku chraňte a použijte adresu, která vám zůstane i po změně zaměstnání.',
      },
      content: {
        title: 'Vaše záznamy',
        body: 'Záznamy patří vám a za jejich správnost odpovídáte vy. Nezadávejte nic, co identifikuje pacienta, a skenujte jen dokumenty, které smíte fotografovat.',
      },
      plans: {
        title: 'Bezplatná verze a Premium',
        body: 'Bezplatná verze zahrnuje neomezený počet záznamů, {{scans}} skenů a {{voice}} diktátů měsíčně a {{milestones}} milníky. Premium tyto limity ruší a přidává export do PDF, CSV a filtrovaný export. Každý účet ho může jednou vyzkoušet na {{trialDayCount}} dní bez platby. Předplatné, je-li v nabídce, se kupuje a ruší v obchodě s aplikacemi. Po skončení Premium se nic neskryje ani nesmaže.',
      },
      availability: {
        title: 'Dostupnost',
        body: 'Deník funguje i bez připojení. Synchronizace, skeny a diktáty potřebují náš server, který může být občas nedostupný. Nesynchronizovaný záznam existuje jen ve vašem telefonu. Nemůžeme zaručit, že zaměstnavatel nebo vzdělávací instituce export uzná. Vaše práva spotřebitele tím nejsou dotčena.',
      },
      changes: {
        title: 'Změny a ukončení',
        body: 'Když se tyto dokumenty změní, aplikace vás požádá o nové potvrzení. Dohodu můžete kdykoli ukončit smazáním účtu v Profilu.',
      },
    },
  },
  privacy: {
    tab: 'Soukromí',
    title: 'Ochrana soukromí',
    sections: {
      stored: {
        title: 'Co ukládáme a proč',
        body: 'Správcem vašich osobních údajů je společnost uvedená níže. Pro plnění dohody s vámi ukládáme vaši e-mailovou adresu, profil, potvrzení podmínek, záznamy, milníky, odznaky a pokrok, váš tarif, měsíční počet skenů a diktátů a náhodné identifikátory vašich přihlášení a zařízení.',
      },
      captures: {
        title: 'Skeny a diktáty',
        body: 'Aplikace smaže svou kopii fotografie hned po přečtení textu, originál v galerii zůstává. Text bez údajů pacienta nebo nahrávka se zpracuje v paměti našich serverů. Neukládá se, nezapisuje se do protokolů ani se nepoužívá k trénování. Přibližně den uchováváme jen otisk, ze kterého nelze obsah obnovit, aby se opakované odeslání počítalo jednou.',
      },
      security: {
        title: 'Kde jsou data a jak jsou chráněna',
        body: 'Naše servery jsou v EU. Deník je v telefonu zašifrován klíčem z jeho zabezpečeného úložiště a na serveru samostatným klíčem vašeho účtu. Tento klíč má server, aby bylo možné deník obnovit v novém telefonu. Exportované soubory zašifrované nejsou.\n\nKvůli ochraně před zneužitím, což je náš oprávněný zájem, nejvýše přibližně den počítáme požadavky podle otisku IP adresy a e-mailu.',
      },
      recipients: {
        title: 'Kdo další dostává data',
        body: 'Vaše data neprodáváme a nepoužíváme reklamu ani analytiku. Naším jménem je zpracovávají poskytovatelé hostingu a e-mailu.\n\nText ve vašem telefonu čte knihovna ML Kit od společnosti Google. Obrázky ani text neodesílá, může však společnosti Google, i mimo EU, posílat technické údaje, například model telefonu, verzi aplikace, údaje o rychlosti a identifikátor instalace. Aplikace pro Android je nastavena tak, aby je neodesílala. V systému iOS je vypnout nelze.',
      },
      retention: {
        title: 'Jak dlouho',
        body: 'Data uchováváme, dokud je nesmažete. Ze smazaného záznamu zůstane jen identifikátor, zdroj a časové údaje. Ze smazaného účtu zůstane jen náhodný identifikátor, aby se data smazala i z vašich dalších telefonů. V zašifrovaných zálohách zůstávají smazaná data do jejich vyřazení a při obnově zálohy se smazaný účet odstraní znovu.',
      },
      rights: {
        title: 'Vaše práva',
        body: 'V Profilu můžete bezplatně opravit své údaje, exportovat všechna data a smazat účet. Chcete-li zpracování omezit nebo proti němu vznést námitku, napište na adresu uvedenou níže. Stížnost můžete podat i úřadu pro ochranu osobních údajů ve své zemi.',
      },
    },
  },
};
