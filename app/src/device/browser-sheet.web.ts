export const openPage = async (url: string): Promise<void> => void window.open(url, '_blank', 'noopener');

/** Leaves for the page in this tab, since a window opened after a request may be blocked. The server leads back. */
export const openPaymentPage = async (url: string): Promise<void> => window.location.assign(url);
