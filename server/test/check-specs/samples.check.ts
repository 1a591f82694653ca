import { expect, test } from 'vitest';
import { readSpec, specFiles } from './folder.ts';
import { SAMPLES } from './samples.ts';

test("the folder holds some platform's files", () => {
  expect(['shopify', ...Object.keys(SAMPLES)].flatMap(specFiles)).not.toEqual([]);
});

for (const [platform, checks] of Object.entries(SAMPLES)) {
  const files = specFiles(platform);
  const unread = new Set(files);
  for (const [start, check] of Object.entries(checks)) {
    const file = files.find((name) => name.startsWith(start));
    unread.delete(file);
    test(`${platform}/${file ?? start} is read`, ({ skip }) => {
      skip(!file, 'the folder has no such file');
      return check(readSpec(platform, file));
    });
  }
  // Amazon's other files are models, which have a check of their own.
  if (platform === 'amazon') continue;
  for (const file of unread) test(`${platform}/${file}`, ({ skip }) => skip('not a reply to any call that we make'));
}
