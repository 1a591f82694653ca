/** A page has no say over the browser's previews. */
export const coverInAppSwitcher = async (): Promise<void> => undefined;
