import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from '../support/browser.js';
import { logIn, passwordField } from '../support/login.js';
import { see } from '../support/workout.js';

test('8. A password login from a non-member shows "Not registered at this gym"', async (t) => {
  const { page } = await openTablet(t);

  // Bruno belongs to the other gym, and Carla's membership here has lapsed.
  for (const loginId of ['bruno', 'carla']) {
    await logIn(page, loginId);
    await see(page, 'Not registered at this gym');
    await checkAccessibility(page);
    assert.equal(await passwordField(page).inputValue(), '');
  }
});
