/** The web app talks only to the server that it came from. */
export const defaultServerUrl = location.origin;

export const canChooseServer = false;

/** The server names a browser by its User-Agent. */
export const deviceName = undefined;

export const obstacleTo = () => undefined;
