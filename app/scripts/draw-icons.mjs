// Renders the app's mark into assets/. Run it after changing src/ui/mark.json.
import sharp from 'sharp';
import mark from '../src/ui/mark.json' with { type: 'json' };

const GROUND = `<linearGradient id="plum" x2="0" y2="1"><stop stop-color="#7A2A7F"/><stop offset="1" stop-color="#3A1740"/></linearGradient>
  <rect width="100" height="100" fill="url(#plum)"/>`;

function draw(name, pixels, markPercent, ground = '') {
  const inset = (100 - markPercent) / 2;
  const faces = mark.faces.map(({ path, opacity }) => `<path d="${path}" fill="#fff" opacity="${opacity}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${ground}
    <svg x="${inset}" y="${inset}" width="${markPercent}" height="${markPercent}" viewBox="${mark.viewBox}">${faces.join('')}</svg></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (ground ? image.removeAlpha() : image).toFile(`${import.meta.dirname}/../assets/${name}.png`);
}

await Promise.all([
  draw('icon', 1024, 64, GROUND),
  draw('favicon', 96, 80, GROUND),
  draw('adaptive-icon', 1024, 46),
  draw('splash', 512, 100),
  draw('notification', 96, 100),
]);
