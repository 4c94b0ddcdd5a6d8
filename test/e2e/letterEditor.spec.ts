import { expect, openPreview, test } from './fixtures';
import { openLetter, typeLetter } from './letterSteps';

// https://github.com/jameskokoska/Cashew/issues/1252
test('keeps the last of 60 lines visible, at a stable scroll offset, while typing', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'sample' });
  await openLetter(page);
  await typeLetter(page, Array.from({ length: 60 }, (_, index) => `Line ${index + 1}`).join('\n'));
  // Chromium has no on-screen keyboard, so a shorter viewport takes the same space away.
  await page.setViewportSize({ width: 360, height: 400 });
  const editor = page.getByRole('textbox', { name: 'Letter text' });
  const readDistanceToEnd = () =>
    editor.evaluate(
      ({ scrollHeight, scrollTop, clientHeight }) => scrollHeight - scrollTop - clientHeight,
    );
  await editor.press('a');
  const expectedDistance = await readDistanceToEnd();

  // At 100 ms a key, the editor renders between the keystrokes.
  await editor.pressSequentially(' edited', { delay: 100 });

  await expect(editor).toBeInViewport({ ratio: 1 });
  expect(expectedDistance).toBeLessThan(24);
  expect(await readDistanceToEnd()).toBe(expectedDistance);
});
