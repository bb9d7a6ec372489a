export const onboarding = {
  tagline: 'Každý výkon sa počíta.',
  benefits: {
    capture: 'Naskenujte správu alebo diktujte',
    milestones: 'Sledujte, ako sa plnia vaše míľniky',
    privacy: 'Šifrované a uložené v EÚ',
  },
  email: {
    label: 'E-mail',
    placeholder: 'meno@example.com',
    action: 'Poslať kód e-mailom',
    note: 'Bez hesla. Ak účet nemáte, kód vám ho vytvorí.',
  },
  signedOut: {
    session_expired: {
      title: 'Prihláste sa znova',
      message: 'Vaše záznamy zostali v telefóne.',
    },
    account_deleted: {
      title: 'Váš účet je vymazaný',
      message: 'Jeho dáta sa odstránili aj z tohto telefónu.',
    },
  },
  code: {
    header: 'Prihlásenie',
    title: 'Pozrite si e-mail',
    message: 'Na adresu {{email}} sme poslali šesťmiestny kód. Platí {{minutes}} minút.',
    label: 'Kód',
    action: 'Prihlásiť sa',
    invalid: 'Kód je nesprávny alebo už neplatí.',
    exhausted: 'Príliš veľa nesprávnych pokusov. Vyžiadajte si nový kód.',
    resend: 'Poslať nový kód',
    resendCountdown: 'Nový kód o {{seconds}} s',
    resent: 'Nový kód je na ceste',
    changeEmail: 'Zmeniť adresu',
    spamNote: 'Nič neprišlo? Skontrolujte nevyžiadanú poštu.',
  },
  otherAccount: {
    title: 'Vymazať dáta iného účtu?',
    message: 'V tomto telefóne sú dáta účtu {{email}}, ktoré nie sú nikde inde:\n{{items}}',
    action: 'Vymazať a prihlásiť sa',
  },
  setup: {
    step: 'Krok {{stepNumber}} {{stepCount, outOf}}',
    finish: 'Otvoriť denník',
    terms: {
      title: 'Skôr než začnete',
      message: 'Tri krátke dokumenty vysvetľujú, čo je Sutura a ako narába s vašimi dátami.',
    },
    updatedTerms: {
      title: 'Podmienky sa zmenili',
      message: 'Prečítajte si ich a znova ich potvrďte. Váš denník sa nemení.',
    },
    acceptance:
      'Súhlasím s podmienkami, beriem na vedomie zásady ochrany súkromia a rozumiem tomu, že Sutura nie je zdravotnícka pomôcka.',
    specialty: {
      title: 'Váš odbor',
      message: 'Podľa neho vám budeme ponúkať výkony.',
    },
    stage: {
      title: 'O vás',
      message: 'Všetko môžete neskôr zmeniť v Profile.',
    },
  },
  storageError: {
    title: 'Denník sa nepodarilo otvoriť',
    message:
      'Nič sa nevymazalo. Skontrolujte, či je telefón odomknutý a má voľné miesto, a skúste to znova.',
    newerVersion: 'Uložila ho novšia verzia aplikácie Sutura. Otvoríte ho po aktualizácii.',
    reset: 'Začať znova zo zálohy',
    resetTitle: 'Vymazať kópiu v telefóne?',
    resetMessage:
      'Všetko synchronizované sa po prihlásení znova načíta. Nesynchronizované zmeny sa stratia.',
  },
};
