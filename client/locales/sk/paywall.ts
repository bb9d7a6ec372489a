export const paywall = {
  reasons: {
    scans: {
      title: 'Mesačný limit {{scans}}\u00a0skenov je vyčerpaný',
      message: 'Obnoví sa {{date}}. Ručné pridávanie je vždy zadarmo.',
    },
    voice: {
      title: 'Mesačný limit {{voice}}\u00a0diktátov je vyčerpaný',
      message: 'Obnoví sa {{date}}. Ručné pridávanie je vždy zadarmo.',
    },
    milestones: {
      title: 'Zadarmo môžete mať {{milestones}}\u00a0míľniky',
      message:
        'S Premium môžete sledovať celý študijný plán. Miesto uvoľníte aj vymazaním míľnika.',
    },
    export: {
      title: 'Tento export je súčasťou Premium',
      message: 'Získajte PDF pripravené na podpis školiteľa. Kópia všetkých dát je vždy zadarmo.',
    },
    upgrade: {
      title: 'Denník bez obmedzení',
      message:
        'Skenujte a diktujte každý výkon, sledujte celý študijný plán a vytlačte si denník na podpis.',
    },
  },
  free: 'Zadarmo',
  features: {
    entries: 'Záznamy a záloha',
    scans: 'Skeny',
    voice: 'Diktáty',
    monthlyScans: 'Skeny za mesiac',
    monthlyVoice: 'Diktáty za mesiac',
    milestones: 'Míľniky',
    export: 'Export PDF a CSV',
  },
  values: {
    included: 'áno',
    excluded: 'nie',
    unlimited: 'bez obmedzenia',
  },
  trial: {
    title: '{{dayCount}} dní na skúšku',
    description: 'Bez platby, netreba nič rušiť.',
    action: 'Vyskúšať zadarmo',
  },
  plans: {
    month: {
      title: 'Mesačne',
      price: '{{price}} / mesiac',
    },
    year: {
      title: 'Ročne',
      price: '{{price}} / rok',
      description: 'To je {{price}} mesačne',
    },
  },
  subscribe: 'Predplatiť za {{price}}',
  cancelAnyTime:
    'Predplatné sa obnovuje automaticky. Zrušiť ho môžete kedykoľvek v obchode, záznamy a míľniky vám zostanú.',
  notOnSale:
    'Predplatné zatiaľ nie je v predaji. Po skončení Premium vám záznamy a míľniky zostanú.',
  restore: 'Obnoviť nákupy',
  manage: 'Spravovať či zrušiť v obchode',
  terms: 'Podmienky',
  privacy: 'Súkromie',
  activated: 'Premium je aktívne',
  failures: {
    refused: 'Nákup sa nedokončil. Nič sa vám neúčtovalo.',
    noSubscription: 'K tomuto účtu sa nenašlo aktívne predplatné.',
    trialUsed: 'Tento účet už skúšobné obdobie využil.',
  },
};
