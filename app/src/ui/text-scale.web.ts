import type * as Phone from './text-scale.ts';

const USUAL_FONT_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale: typeof Phone.useTextScale = () => scale;

export const enlarged: typeof Phone.enlarged = ({ fontSize, lineHeight }, limit) => {
  const times = Math.min(scale, limit);
  return scale === 1 ? undefined : { fontSize: fontSize * times, lineHeight: lineHeight && lineHeight * times };
};
