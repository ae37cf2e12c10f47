import type { Locator, Page } from '@playwright/test';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const heading = (within: Within, name: string | RegExp) =>
  within.getByRole('heading', { name, exact: true });

export const words = (within: Within, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const rowsOf = (within: Within, name: string) =>
  within.getByRole('list', { name }).getByRole('listitem');
