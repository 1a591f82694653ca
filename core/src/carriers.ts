import { fold } from './text.ts';

/** Each with the start of its public tracking address; the number follows. */
const TRACKING_PAGES = {
  'Yurtiçi Kargo': 'https://www.yurticikargo.com/tr/online-servisler/gonderi-sorgula?code=',
  'Aras Kargo': 'https://kargotakip.araskargo.com.tr/mainpage.aspx?code=',
  'PTT Kargo': 'https://gonderitakip.ptt.gov.tr/Track/Verify?q=',
  'Sürat Kargo': 'https://www.suratkargo.com.tr/KargoTakip/?kargotakipno=',
  'DHL eCommerce': null,
  'Trendyol Express': null,
  HepsiJet: 'https://www.hepsijet.com/gonderi-takibi/',
  'Kolay Gelsin': null,
  UPS: 'https://www.ups.com/track?tracknum=',
} as const;

export type Carrier = keyof typeof TRACKING_PAGES;

export const CARRIERS = Object.keys(TRACKING_PAGES) as Carrier[];

const firstWord = (name: string) => fold(name).trim().split(/\s+/)[0];

/** Finds the carrier in a name as staff or a platform spell it: `yurtici`, `Aras Kargo Marketplace`. */
export const carrierNamed = (name: string): Carrier | undefined =>
  CARRIERS.find((carrier) => firstWord(carrier) === firstWord(name));

export function trackingUrlOf(carrierName: string, trackingNo: string): string | null {
  const carrier = carrierNamed(carrierName);
  const page = carrier && TRACKING_PAGES[carrier];
  return page ? page + encodeURIComponent(trackingNo) : null;
}
