import { expect } from '@playwright/test';

/**
 * Finds the elements under `root` by translation key, so that a test runs in
 * any interface language. `values` are the key's interpolation values.
 */
export class Region {
  constructor(root, translate) {
    this.root = root;
    this.translate = translate;
  }

  getByRole(role, key, values) {
    const name = this.translate(key, values);
    return this.root.getByRole(role, { name, exact: true });
  }

  getButton(key, values) {
    return this.getByRole('button', key, values);
  }

  getField(key) {
    return this.getByRole('textbox', key);
  }

  /** Takes literal text. Skips inputs and the screens behind the focused one. */
  getLiteralText(text) {
    return this.root
      .getByText(text)
      .and(this.root.locator(':not(textarea, [aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  tapButton(key, values) {
    return this.getButton(key, values).tap();
  }

  /** A row's accessible name is its title followed by its current value. */
  tapRow(titleKey) {
    const name = this.translate(titleKey);
    return this.root.getByRole('button', { name }).tap();
  }

  expectText(key, values) {
    return this.expectLiteralText(this.translate(key, values));
  }

  expectLiteralText(text) {
    return expect(this.getLiteralText(text)).toBeVisible();
  }

  expectHeading(key, values) {
    return expect(this.getByRole('heading', key, values)).toBeVisible();
  }

  expectBusyButton(key) {
    return expect(this.getButton(key)).toHaveAttribute('aria-busy', 'true');
  }
}
