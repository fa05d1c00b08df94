import { expectAccessible } from './support/access';
import { expect, signIn, test } from './support/fixtures';
import { createLongestContent, TRAINER_SCREENS } from './support/screens';

test.use({ viewport: { width: 320, height: 568 } });

let content;
test.beforeAll(async () => {
  content = await createLongestContent();
});

for (const [name, { open, getLandmark }] of Object.entries(TRAINER_SCREENS)) {
  test(`${name} fits 320 points with the longest names, and is accessible`, async ({ page }) => {
    await signIn(page, content.trainer);
    await open(page, content.counterpart);
    await expect(getLandmark(page, content.counterpart).first()).toBeVisible();
    await expectAccessible(page);
  });
}
