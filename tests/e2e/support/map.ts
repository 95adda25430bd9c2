import { expect } from '@playwright/test';
import { centreOf } from './touch';

export const mapSettled = (page) => expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
export const card = (page) => page.getByRole('region', { name: 'Selected place' });
export const savedView = (page) => page.evaluate(() => JSON.parse(localStorage.mapView).state.view);

/** Opens the map as if it had been left there, and gives the pixel of that position. */
export async function openMapAt(page, { lat, lon }, zoom) {
  const saved = JSON.stringify({ version: 1, state: { view: { center: [lon, lat], zoom } } });
  await page.addInitScript((view) => (localStorage.mapView ??= view), saved);
  await page.goto('/');
  await mapSettled(page);
  return centreOf(page.getByTestId('map'));
}
