export const paywall = {
  reasons: {
    scans: {
      title: 'Měsíční limit {{scans}}\u00a0skenů je vyčerpán',
      message: 'Obnoví se {{date}}. Ruční přidávání je vždy zdarma.',
    },
    voice: {
      title: 'Měsíční limit {{voice}}\u00a0diktátů je vyčerpán',
      message: 'Obnoví se {{date}}. Ruční přidávání je vždy zdarma.',
    },
    milestones: {
      title: 'Zdarma můžete mít {{milestones}}\u00a0milníky',
      message:
        'S Premium můžete sledovat celý vzdělávací program. Místo uvolníte i smazáním milníku.',
    },
    export: {
      title: 'Tento export je součástí Premium',
      message: 'Získejte PDF připravené k podpisu školitele. Kopie všech dat je vždy zdarma.',
    },
    upgrade: {
      title: 'Deník bez omezení',
      message:
        'Skenujte a diktujte každý výkon, sledujte celý vzdělávací program a vytiskněte si deník k podpisu.',
    },
  },
  free: 'Zdarma',
  features: {
    entries: 'Záznamy a záloha',
    scans: 'Skeny',
    voice: 'Diktáty',
    monthlyScans: 'Skeny za měsíc',
    monthlyVoice: 'Diktáty za měsíc',
    milestones: 'Milníky',
    export: 'Export PDF a CSV',
  },
  values: {
    included: 'ano',
    excluded: 'ne',
    unlimited: 'bez omezení',
  },
  trial: {
    title: '{{dayCount}} dní na zkoušku',
    description: 'Bez platby, není třeba nic rušit.',
    action: 'Vyzkoušet zdarma',
  },
  plans: {
    month: {
      title: 'Měsíčně',
      price: '{{price}} / měsíc',
    },
    year: {
      title: 'Ročně',
      price: '{{price}} / rok',
      description: 'To je {{price}} měsíčně',
    },
  },
  subscribe: 'Předplatit za {{price}}',
  cancelAnyTime:
    'Předplatné se obnovuje automaticky. Zrušit ho můžete kdykoli v obchodě, záznamy a milníky vám zůstanou.',
  notOnSale: 'Předplatné zatím není v prodeji. Po skončení Premium vám záznamy a milníky zůstanou.',
  restore: 'Obnovit nákupy',
  manage: 'Spravovat či zrušit v obchodě',
  terms: 'Podmínky',
  privacy: 'Soukromí',
  activated: 'Premium je aktivní',
  failures: {
    refused: 'Nákup se nedokončil. Nic vám nebylo účtováno.',
    noSubscription: 'K tomuto účtu se nenašlo aktivní předplatné.',
    trialUsed: 'Tento účet už zkušební období využil.',
  },
};
