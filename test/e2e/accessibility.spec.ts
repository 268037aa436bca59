import { SCREEN_STATES } from '../screenshots/screenStates';
import { showState } from '../screenshots/showState';
import { findViolations } from './accessibility/findViolations';
import { expect, test } from './support/fixtures';

for (const state of SCREEN_STATES) {
  test(`${state.name} has accessible controls and legible text`, async ({ page }) => {
    await showState(page, state);

    expect(await findViolations(page)).toEqual([]);
  });
}

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <body style="background: black; color: white">
      <div tabindex="0" style="width: 44px; height: 44px">Save</div>
      <div tabindex="0" role="button" style="width: 44px; height: 44px"></div>
      <div tabindex="0" role="button" style="width: 44px; height: 40px">Edit</div>
      <div style="opacity: 0.4"><p>Faint</p></div>
    </body>`);

  expect(await findViolations(page)).toEqual([
    'Control "Save" has no role',
    'A control with role button has no name',
    'Control "Edit" is 44x40',
    'Text "Faint" has contrast 3.66',
  ]);
});
