// Screens lower in the stack stay in the page, hidden, so everything here looks at what is visible.
// `within` is a page or a locator. A string must match the whole name; a RegExp may match part.

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, label) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

/** Unlike the others, this matches a part of the text. */
export const text = (within, words) => within.getByText(words).filter({ visible: true });

export const tap = (within, name) => button(within, name).click();
export const fill = (within, label, value) => field(within, label).fill(value);

export async function see(within, ...words) {
  for (const each of words) {
    await text(within, each).first().waitFor();
  }
}

/** Waits until the words have gone. See something of the screen first, or it passes too early. */
export const gone = (within, words) => text(within, words).first().waitFor({ state: 'detached' });

export const onScreen = (page, title) =>
  page.getByRole('heading', { level: 1, name: title, exact: true }).waitFor();

/** Chooses an option in a `Picker` or `FilterChip`. */
export async function pick(page, label, option) {
  await button(page, new RegExp(`^${label}(:|$)`)).click();
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click();
}

/** Opens a side menu entry at either width, from a screen that has the menu. */
export async function openFromMenu(page, label) {
  if (page.viewportSize().width < 1024) {
    await tap(page, 'Open menu');
  }
  await tap(page.getByRole('navigation'), new RegExp(`^${label}(, \\d+)?$`));
}

export const setOnline = (page, online) => page.context().setOffline(!online);

/** As on returning to the app: what is shown refetches, and the clock catches up with the server's. */
export const foreground = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Makes the API unreachable but still serves the page, to try a restart with no connection. */
export const blockApi = (page, blocked = true) =>
  blocked ? page.route('**/api/**', route => route.abort()) : page.unroute('**/api/**');
