export const legal = { readFullNotice: 'Přečíst celé upozornění' };
