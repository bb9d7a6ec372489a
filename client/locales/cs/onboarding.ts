export const onboarding = {
  tagline: 'Každý výkon se počítá.',
  benefits: {
    capture: 'Naskenujte zprávu nebo diktujte',
    milestones: 'Sledujte, jak se plní vaše milníky',
    privacy: 'Šifrované a uložené v EU',
  },
  email: {
    label: 'E-mail',
    placeholder: 'jmeno@example.com',
    action: 'Poslat kód e-mailem',
    note: 'Bez hesla. Pokud účet nemáte, kód vám ho vytvoří.',
  },
  signedOut: {
    session_expired: {
      title: 'Přihlaste se znovu',
      message: 'Vaše záznamy zůstaly v telefonu.',
    },
    account_deleted: {
      title: 'Váš účet je smazaný',
      message: 'Jeho data byla odstraněna i z tohoto telefonu.',
    },
  },
  code: {
    header: 'Přihlášení',
    title: 'Podívejte se do e-mailu',
    message: 'Na adresu {{email}} jsme poslali šestimístný kód. Platí {{minutes}} minut.',
    label: 'Kód',
    action: 'Přihlásit se',
    invalid: 'Kód je nesprávný nebo už neplatí.',
    exhausted: 'Příliš mnoho nesprávných pokusů. Vyžádejte si nový kód.',
    resend: 'Poslat nový kód',
    resendCountdown: 'Nový kód za {{seconds}} s',
    resent: 'Nový kód je na cestě',
    changeEmail: 'Změnit adresu',
    spamNote: 'Nic nepřišlo? Zkontrolujte nevyžádanou poštu.',
  },
  otherAccount: {
    title: 'Smazat data jiného účtu?',
    message: 'V tomto telefonu jsou data účtu {{email}}, která nejsou nikde jinde:\n{{items}}',
    action: 'Smazat a přihlásit se',
  },
  setup: {
    step: 'Krok {{stepNumber}} {{stepCount, outOf}}',
    finish: 'Otevřít deník',
    terms: {
      title: 'Než začnete',
      message: 'Tři krátké dokumenty vysvětlují, co je Sutura a jak nakládá s vašimi daty.',
    },
    updatedTerms: {
      title: 'Podmínky se změnily',
      message: 'Přečtěte si je a znovu je potvrďte. Váš deník se nemění.',
    },
    acceptance:
      'Souhlasím s podmínkami, beru na vědomí zásady ochrany soukromí a rozumím tomu, že Sutura není zdravotnický prostředek.',
    specialty: {
      title: 'Váš obor',
      message: 'Podle něj vám budeme nabízet výkony.',
    },
    stage: {
      title: 'O vás',
      message: 'Vše můžete později změnit v Profilu.',
    },
  },
  storageError: {
    title: 'Deník se nepodařilo otevřít',
    message:
      'Nic se nesmazalo. Zkontrolujte, zda je telefon odemčený a má volné místo, a zkuste to znovu.',
    newerVersion: 'Uložila ho novější verze aplikace Sutura. Otevřete ho po aktualizaci.',
    reset: 'Začít znovu ze zálohy',
    resetTitle: 'Smazat kopii v telefonu?',
    resetMessage:
      'Vše synchronizované se po přihlášení znovu načte. Nesynchronizované změny se ztratí.',
  },
};
