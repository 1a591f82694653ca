import { isRtl } from '../i18n/index.ts';

/** A phone falls back to the system's face by itself. */
export const fontFamily = (name: string): string => name;

/** A phone swaps left and right for text in a right-to-left layout, but not for an input. */
export const TEXT_ALIGN = { start: 'left', center: 'center', end: 'right' } as const;
export const INPUT_ALIGN = isRtl ? 'right' : 'left';
