import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

/** Shows a page, such as a carrier's tracking page, over the app. */
export const openPage = async (url: string): Promise<void> => void (await openBrowserAsync(url));

/** Resolves when the page returns to the app or is closed. Only the server can say whether it was paid. */
export async function openPaymentPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, 'reseller://top-ups', { preferEphemeralSession: true });
}
