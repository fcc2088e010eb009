/** The address that the app was built with. `npm run phone` sets it to this computer's. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000';

export const canChooseServer = true;
