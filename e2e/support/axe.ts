import axe from 'axe-core';

/** What axe finds serious on the page as it stands, by all its rules or only these. */
export async function seriousFaults(page, runOnly?) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // Only the findings are sent back: the whole result takes longer to copy than to compute.
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      preload: false,
      selectors: false,
      ...(runOnly && { runOnly }),
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, runOnly);
}
