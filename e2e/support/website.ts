import type { BrowserContextOptions, Page } from 'playwright-core';
import type { Credentials } from '../../server/src/auth/Accounts';
import { seedAccount, type Seed } from './account';
import type { Product } from './product';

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

/** Seeds an account, and opens the website signed in to it. */
export async function visitWebsite(
  product: Product,
  seed: Seed,
  options?: BrowserContextOptions,
): Promise<Page> {
  const page = await product.newPhone(options);
  await signInToWebsite(page, await seedAccount(product.url, seed));
  return page;
}
