import type { Credentials } from '@lucarne/server/modules/auth/credentials.service';
import type { FileChooser, Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the button that opens the file chooser, and selects `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Disables the network. The app's own files still load, as on a phone, so a reload works. */
export async function goOffline(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  // Chromium treats a fulfilled document as remote, so it needs this permission to call the API.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.route(`${origin}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Goes from Welcome through the hosted sign-up page, in English. */
export async function signUp(page: Page, credentials: Credentials): Promise<void> {
  await pressButton(page, 'Create an account');
  await fillCredentials(page, credentials);
  await page.getByRole('checkbox', { name: /at least 13/ }).check();
  await pressButton(page, 'Create account');
}

/** Goes from Welcome through the hosted sign-in page, in English. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
}

export async function selectPickerOption(page: Page, fieldName: RegExp, optionName: string) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('searchbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).first().click();
  await page.getByRole('searchbox').waitFor({ state: 'detached' });
}

/** Submits the Role Picker, in English, with Dakar as the city. */
export async function selectRole(page: Page, roleName: string, displayName: string): Promise<void> {
  await page.getByRole('radio', { name: roleName }).click();
  await page.getByRole('textbox', { name: /name/ }).fill(displayName);
  await selectPickerOption(page, /^Country/, 'Senegal');
  await selectPickerOption(page, /^City/, 'Dakar');
  await pressButton(page, 'Continue');
}
