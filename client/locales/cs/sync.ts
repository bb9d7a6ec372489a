export const sync = {
  title: 'Synchronizace',
  marks: {
    pending: 'Čeká na synchronizaci',
    conflict: 'Změněno na dvou zařízeních',
    rejected: 'Nepodařilo se synchronizovat',
  },
  offlineNote: 'Bez připojení. Vše se ukládá v telefonu a synchronizuje se později.',
  firstSync: {
    title: 'Načítáme váš deník',
    message: 'Vaše záznamy se stahují do tohoto telefonu.',
    paused:
      'Server není dostupný. Načítání bude pokračovat po připojení, záznamy můžete přidávat i teď.',
  },
  attention: {
    title_one: '{{count, number}} změna čeká na vás',
    title_few: '{{count, number}} změny čekají na vás',
    title_many: '{{count, number}} změny čeká na vás',
    title_other: '{{count, number}} změn čeká na vás',
    message: 'Nic se neztratilo.',
    action: 'Vyřešit',
  },
  states: {
    synced: {
      title: 'Vše je zálohováno',
      message: 'Po přihlášení v jiném telefonu získáte celý deník zpět.',
    },
    syncing: {
      title: 'Synchronizuje se…',
      message: 'Můžete pokračovat v práci.',
    },
    attention: {
      title: 'Vyžaduje vaši pozornost',
      message: 'Nic se neztratilo. Otevřete položky níže a vyřešte je.',
    },
    offline: {
      title: 'Bez připojení',
      message: 'Změny jsou uložené v telefonu a po připojení se synchronizují.',
    },
    error: {
      title: 'Synchronizace se nedokončila',
      message: 'Změny jsou uložené v telefonu. Sutura to bude zkoušet dál.',
    },
  },
  lastSync: 'Naposledy',
  justNow: 'Právě teď',
  never: 'Zatím ne',
  pendingCount_one: 'Čeká {{count, number}} změna',
  pendingCount_few: 'Čekají {{count, number}} změny',
  pendingCount_many: 'Čeká {{count, number}} změny',
  pendingCount_other: 'Čeká {{count, number}} změn',
  syncNow: 'Synchronizovat',
  conflict: {
    title: 'Vyberte verzi',
    entry:
      'Tento záznam se změnil na dvou zařízeních. Dokud nevyberete, počítá se jen aktuální verze.',
    milestone:
      'Tento milník se změnil na dvou zařízeních. Dokud nevyberete, počítá se jen aktuální verze.',
    current: 'Aktuální verze',
    other: 'Druhá verze',
    differs: 'Liší se',
    deleted: 'Smazáno',
    sharedFields: 'Stejné v obou',
    keepCurrent: 'Ponechat tuto',
    useOther: 'Použít druhou',
    keepBoth: 'Ponechat obě',
    resolved: 'Konflikt je vyřešen',
    resolvedMessage: 'Tady už není co vybírat.',
    yes: 'Ano',
    no: 'Ne',
    fields: {
      milestoneIds: 'Přiřazené milníky',
      excludedMilestoneIds: 'Nepočítá se do',
    },
  },
};
