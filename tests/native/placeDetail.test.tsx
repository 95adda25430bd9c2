import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PlaceDetail } from '@/components/place/PlaceDetail';
import type { Place } from '@/domain/place';
import { remainToPlace } from '@/domain/remains/toPlace';
import '@/lib/i18n';
import { openInBrowser } from '@/services/browser';
import { useSettings } from '@/stores/settings';

jest.mock('@/services/browser', () => ({ openInBrowser: jest.fn(async () => {}) }));

const fort = remainToPlace({
  id: 'r-00000000-0000-4000-8000-000000000001',
  lat: 59.756,
  lon: 17.952,
  visibility: 'visible',
  facts: { typeName: 'Fornborg', name: 'Broborg', description: 'Fornborg, 95x85 m.' },
});
async function show(changes: Partial<Place> = {}) {
  render(<PlaceDetail place={{ ...fort, ...changes }} />);
  // Icons draw again once their font has loaded.
  await act(async () => {});
}

beforeEach(() => void useSettings.setState({ language: 'en' }));

test('the English page quotes the Swedish description and says that the period is only typical', async () => {
  await show();
  expect(screen.getByText('Description (in Swedish)')).toBeTruthy();
  expect(screen.getByText('Fornborg, 95x85 m.')).toBeTruthy();
  expect(screen.getByText(/Iron Age.*typical for the type/)).toBeTruthy();
});

test('the Swedish page says when the period is unknown', async () => {
  useSettings.setState({ language: 'sv' });
  await show({ dating: 'unknown', periods: [] });
  expect(screen.getByText('Okänd datering')).toBeTruthy();
});

test('only a source with a web address is a link, and it opens in the browser', async () => {
  await show({ sources: [...fort.sources, { title: 'A book' }, { title: 'A number', url: 'tel:123' }] });
  fireEvent.press(screen.getByRole('link'));
  expect(openInBrowser).toHaveBeenCalledWith(fort.sources[0].url);
});
