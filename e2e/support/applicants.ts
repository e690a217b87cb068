import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openApplicantList(
  page: Page,
  opportunityTitle = 'Summer trial',
): Promise<void> {
  await openTab(page, 'Applicants');
  await pressButton(page, new RegExp(opportunityTitle));
}

/** Decides from Applicant Detail, in English, and resolves once the server has the decision. */
export async function decideApplicant(
  page: Page,
  action: 'Accept' | 'Reject',
  note = '',
): Promise<void> {
  const noteField = page.getByRole('textbox', { name: 'Note to the player' });
  await pressButton(page, action);
  await noteField.fill(note);
  await pressButton(page, `${action} applicant`);
  await noteField.waitFor({ state: 'detached' });
}
