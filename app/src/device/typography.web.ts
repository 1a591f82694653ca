import { isRtl } from '../i18n/index.ts';

export const fontFamily = (name: string): string => `${name}, system-ui, sans-serif`;

export const INPUT_ALIGN = isRtl ? 'right' : 'left';
export const TEXT_ALIGN = { start: INPUT_ALIGN, center: 'center', end: isRtl ? 'left' : 'right' } as const;
