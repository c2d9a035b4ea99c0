import type { Page } from 'playwright-core';
import type { Credentials } from '../../server/src/auth/Accounts';

/** From a page of the website through the server's sign-in page, and back. */
export async function signInToWebsite(
  page: Page,
  { email, password }: Credentials,
  path = '/',
): Promise<void> {
  await page.goto(path);
  await page.locator('a[href^="/auth/sign-in"]').click();
  await page.locator('#email').fill(email);
  await page.locator('#password').fill(password);
  await page.locator('form button').click();
  await page.waitForURL(path);
}
