export const legal = { readFullNotice: 'Prečítať celé upozornenie' };
