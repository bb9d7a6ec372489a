export const achievements = {
  title: 'Úspěchy',
  level: 'Úroveň {{level}}',
  xpSummary: '{{xp, number}} XP · ještě {{remainingXp, number}} do úrovně {{nextLevel}}',
  xpRules:
    'Za záznam získáte {{entry}} XP, jako operatér o {{operatorBonus}} XP více. Za splněný milník získáte {{milestone}} XP.',
  currentStreak: 'Aktuální série',
  bestStreak: 'Nejdelší série',
  badgesTitle: 'Odznaky · {{earnedCount}} {{totalCount, outOf}}',
  locked: 'Nezískán',
  earned: 'Získán {{date}}',
  milestoneDescription: 'Dosáhněte cíle tohoto milníku.',
  celebration: {
    milestone: 'Milník splněn',
    level: 'Nová úroveň',
    badge: 'Nový odznak',
  },
  badges: {
    first_entry: { name: 'První záznam', description: 'Uložte svůj první záznam.' },
    first_operator: {
      name: 'Poprvé jako operatér',
      description: 'Zapište výkon v roli operatéra.',
    },
    first_scan: { name: 'První sken', description: 'Uložte záznam z naskenované zprávy.' },
    first_voice: { name: 'První diktát', description: 'Uložte záznam z diktátu.' },
    entries_100: { name: '100 záznamů', description: 'Zapište 100 výkonů v libovolné roli.' },
    entries_250: { name: '250 záznamů', description: 'Zapište 250 výkonů v libovolné roli.' },
    entries_500: { name: '500 záznamů', description: 'Zapište 500 výkonů v libovolné roli.' },
    entries_1000: { name: '1 000 záznamů', description: 'Zapište 1 000 výkonů v libovolné roli.' },
    operator_100: {
      name: '100krát jako operatér',
      description: 'Zapište 100 výkonů v roli operatéra.',
    },
    streak_7: { name: 'Série 7 dní', description: 'Uložte záznam 7 dní po sobě.' },
    streak_30: { name: 'Série 30 dní', description: 'Uložte záznam 30 dní po sobě.' },
    milestones_5: { name: '5 milníků', description: 'Splňte 5 milníků.' },
  },
};
