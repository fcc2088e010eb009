/** The web app talks only to the server that it came from. */
export const defaultServerUrl = location.origin;

export const canChooseServer = false;
