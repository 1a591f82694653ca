import { expect, test } from 'vitest';
import { startWorld } from '../server/test/support/world.ts';
import { setScene } from './screens/scene.ts';
import { stopsOf } from './screens/stops.ts';
import { textFaults } from './screens/text-faults.ts';
import { openVisitor } from './screens/visitor.ts';
import { seriousFaults } from './support/axe.ts';

/**
 * A look is `locale:width:scheme:textScale`. To save pictures of other looks, or of some stops only:
 * `LOOKS=tr-TR:430:dark:1.5,fi:360:light STOPS=dashboard,orders SCREENSHOTS=/tmp/screens npm test -- screens`
 * `AXE=off` halves the time of a sweep through many languages.
 */
const { LOOKS = 'de-DE:360:light:1.5,ar:360:dark', STOPS, SCREENSHOTS, AXE } = process.env;

const world = await startWorld({ speed: 20 });
const scene = await setScene(world);
const stops = Object.entries(stopsOf(scene))
  .map(([name, stop], index) => ({ as: 'reseller', ...stop, name, number: String(index).padStart(2, '0') }))
  .filter(({ name }) => STOPS?.split(',').includes(name) ?? true);

test.each(LOOKS.split(','))('every screen in %s is worded, fits and passes axe', { timeout: 600_000 }, async (look) => {
  const [locale, width, colorScheme, textScale = 1] = look.split(':');
  const phone = { locale, colorScheme, width: Number(width), textScale: Number(textScale) };
  const faults = [];
  for (const [as, visits] of Map.groupBy(stops, (stop) => stop.as)) {
    const { page, phrases, visit, photograph } = await openVisitor(world.url, scene.members[as], phone);
    for (const stop of visits) {
      await visit(stop);
      const found = [
        ...(await page.evaluate(textFaults, phrases)),
        ...(AXE === 'off' ? [] : await seriousFaults(page)),
      ];
      faults.push(...found.map((fault) => `${stop.name}: ${fault}`));
      if (SCREENSHOTS) await photograph(`${SCREENSHOTS}/${look.replaceAll(':', '_')}/${stop.number}-${stop.name}.png`);
    }
    const direction = await page.evaluate(() => getComputedStyle(document.querySelector('h1')).direction);
    expect(direction).toBe(/^(ar|fa|he)/.test(locale) ? 'rtl' : 'ltr');
    await page.close();
  }
  expect(faults).toEqual([]);
});
