import { expect, test } from '@jest/globals';
import { renderRouter, screen } from 'expo-router/testing-library';

test('an unknown link offers the way back to the map', async () => {
  renderRouter('./app', { initialUrl: '/no/such/page' });
  expect(await screen.findByText('Open the map', {}, { timeout: 30_000 })).toBeTruthy();
});
