export const achievements = {
  title: 'Úspechy',
  level: 'Úroveň {{level}}',
  xpSummary: '{{xp, number}} XP · ešte {{remainingXp, number}} do úrovne {{nextLevel}}',
  xpRules:
    'Za záznam získate {{entry}} XP, ako operatér o {{operatorBonus}} XP viac. Za splnený míľnik získate {{milestone}} XP.',
  currentStreak: 'Aktuálna séria',
  bestStreak: 'Najdlhšia séria',
  badgesTitle: 'Odznaky · {{earnedCount}} {{totalCount, outOf}}',
  locked: 'Nezískaný',
  earned: 'Získaný {{date}}',
  milestoneDescription: 'Dosiahnite cieľ tohto míľnika.',
  celebration: {
    milestone: 'Míľnik splnený',
    level: 'Nová úroveň',
    badge: 'Nový odznak',
  },
  badges: {
    first_entry: { name: 'Prvý záznam', description: 'Uložte svoj prvý záznam.' },
    first_operator: {
      name: 'Prvýkrát ako operatér',
      description: 'Zapíšte výkon v role operatéra.',
    },
    first_scan: { name: 'Prvý sken', description: 'Uložte záznam z naskenovanej správy.' },
    first_voice: { name: 'Prvý diktát', description: 'Uložte záznam z diktátu.' },
    entries_100: { name: '100 záznamov', description: 'Zapíšte 100 výkonov v ľubovoľnej role.' },
    entries_250: { name: '250 záznamov', description: 'Zapíšte 250 výkonov v ľubovoľnej role.' },
    entries_500: { name: '500 záznamov', description: 'Zapíšte 500 výkonov v ľubovoľnej role.' },
    entries_1000: {
      name: '1 000 záznamov',
      description: 'Zapíšte 1 000 výkonov v ľubovoľnej role.',
    },
    operator_100: {
      name: '100-krát ako operatér',
      description: 'Zapíšte 100 výkonov v role operatéra.',
    },
    streak_7: { name: 'Séria 7 dní', description: 'Uložte záznam 7 dní po sebe.' },
    streak_30: { name: 'Séria 30 dní', description: 'Uložte záznam 30 dní po sebe.' },
    milestones_5: { name: '5 míľnikov', description: 'Splňte 5 míľnikov.' },
  },
};
