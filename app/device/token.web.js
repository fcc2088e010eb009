const nameOf = (accountKey) => `token.${accountKey}`;

export const readToken = (accountKey) => localStorage.getItem(nameOf(accountKey));
export const writeToken = async (accountKey, token) => localStorage.setItem(nameOf(accountKey), token);
export const removeToken = async (accountKey) => localStorage.removeItem(nameOf(accountKey));
