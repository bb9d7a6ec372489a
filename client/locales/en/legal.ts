export const legal = { readFullNotice: 'Read the full notice' };
