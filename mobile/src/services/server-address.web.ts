/** The web app talks only to the server that it came from. */
export const loadServerAddress = async (): Promise<void> => undefined;

export const serverAddress = (): string => window.location.origin;
