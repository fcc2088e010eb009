export const TIERS = ['free', 'sub'];

export const setTier = (db, userId, tier) => db.updateTable('users').set({ tier }).where('id', '=', userId).execute();
