export const sync = {
  title: 'Synchronizácia',
  marks: {
    pending: 'Čaká na synchronizáciu',
    conflict: 'Zmenené na dvoch zariadeniach',
    rejected: 'Nepodarilo sa synchronizovať',
  },
  offlineNote: 'Bez pripojenia. Všetko sa ukladá v telefóne a synchronizuje sa neskôr.',
  firstSync: {
    title: 'Načítavame váš denník',
    message: 'Vaše záznamy sa sťahujú do tohto telefónu.',
    paused:
      'Server je nedostupný. Načítanie bude pokračovať po pripojení, záznamy môžete pridávať aj teraz.',
  },
  attention: {
    title_one: '{{count, number}} zmena čaká na vás',
    title_few: '{{count, number}} zmeny čakajú na vás',
    title_many: '{{count, number}} zmeny čaká na vás',
    title_other: '{{count, number}} zmien čaká na vás',
    message: 'Nič sa nestratilo.',
    action: 'Vyriešiť',
  },
  states: {
    synced: {
      title: 'Všetko je zálohované',
      message: 'Po prihlásení v inom telefóne získate celý denník späť.',
    },
    syncing: {
      title: 'Synchronizuje sa…',
      message: 'Môžete pokračovať v práci.',
    },
    attention: {
      title: 'Vyžaduje vašu pozornosť',
      message: 'Nič sa nestratilo. Otvorte položky nižšie a vyriešte ich.',
    },
    offline: {
      title: 'Bez pripojenia',
      message: 'Zmeny sú uložené v telefóne a po pripojení sa synchronizujú.',
    },
    error: {
      title: 'Synchronizácia sa nedokončila',
      message: 'Zmeny sú uložené v telefóne. Sutura to bude skúšať ďalej.',
    },
  },
  lastSync: 'Naposledy',
  justNow: 'Práve teraz',
  never: 'Zatiaľ nie',
  pendingCount_one: 'Čaká {{count, number}} zmena',
  pendingCount_few: 'Čakajú {{count, number}} zmeny',
  pendingCount_many: 'Čaká {{count, number}} zmeny',
  pendingCount_other: 'Čaká {{count, number}} zmien',
  syncNow: 'Synchronizovať',
  conflict: {
    title: 'Vyberte verziu',
    entry:
      'Tento záznam sa zmenil na dvoch zariadeniach. Kým nevyberiete, počíta sa len aktuálna verzia.',
    milestone:
      'Tento míľnik sa zmenil na dvoch zariadeniach. Kým nevyberiete, počíta sa len aktuálna verzia.',
    current: 'Aktuálna verzia',
    other: 'Druhá verzia',
    differs: 'Líši sa',
    deleted: 'Vymazané',
    sharedFields: 'Rovnaké v oboch',
    keepCurrent: 'Ponechať túto',
    useOther: 'Použiť druhú',
    keepBoth: 'Ponechať obe',
    resolved: 'Konflikt je vyriešený',
    resolvedMessage: 'Tu už netreba nič vyberať.',
    yes: 'Áno',
    no: 'Nie',
    fields: {
      milestoneIds: 'Priradené míľniky',
      excludedMilestoneIds: 'Nepočíta sa do',
    },
  },
};
