import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { PATIENCE } from './browser';

const matches = (actual, wanted) =>
  wanted instanceof RegExp ? wanted.test(actual) : actual === wanted;

/** A matcher that reads the page again until it agrees, also under `.not`. */
const retrying = (read, holds = actual => actual) =>
  async function (subject, wanted) {
    const deadline = Date.now() + PATIENCE;
    for (;;) {
      const actual = await read(subject);
      const pass = holds(actual, wanted);
      if (pass !== Boolean(this.isNot) || Date.now() > deadline) {
        const shown = subject.url?.() ?? subject;
        return {
          pass,
          message: () =>
            `${shown} gave ${JSON.stringify(actual)}, against ${wanted ?? 'what was expected'}`,
        };
      }
      await sleep(50);
    }
  };

expect.extend({
  toBeVisible: retrying(locator => locator.isVisible()),
  toBeHidden: retrying(locator => locator.isHidden()),
  toBeEnabled: retrying(locator => locator.isEnabled()),
  toBeDisabled: retrying(locator => locator.isDisabled()),
  toBeChecked: retrying(locator => locator.isChecked()),
  toHaveCount: retrying(locator => locator.count(), matches),
  toHaveValue: retrying(locator => locator.inputValue(), matches),
  toContainText: retrying(
    locator => locator.innerText(),
    (actual, wanted) => (wanted instanceof RegExp ? wanted.test(actual) : actual.includes(wanted)),
  ),
  toHaveTitle: retrying(page => page.title(), matches),
  toHavePath: retrying(page => page.url().replace(/^\w+:\/\/[^/]+/, ''), matches),
});
