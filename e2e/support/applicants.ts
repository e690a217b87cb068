import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openApplicantList(
  page: Page,
  opportunityTitle = 'Summer trial',
): Promise<void> {
  await openTab(page, 'Applicants');
  await pressButton(page, new RegExp(opportunityTitle));
}

/** Decides from Applicant Detail, in English. */
export async function decideWithNote(
  page: Page,
  action: 'Accept' | 'Reject',
  note: string,
): Promise<void> {
  const dialog = page.getByRole('dialog');
  await pressButton(page, 'Add a note');
  await dialog.getByRole('textbox', { name: 'Note to the player' }).fill(note);
  await dialog.getByRole('button', { name: action }).click();
  // Leaving the screen ends the delay for Undo.
  await pressButton(page, 'Back');
}
