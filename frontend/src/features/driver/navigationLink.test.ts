import { createNavigationUrl } from './navigationLink';

const location = { lat: 11.55, lng: 104.92, text: 'ផ្ទះ #12 & api=2', note: '' };

function parseDestination(url: string) {
  return new URL(url).searchParams.get('destination');
}

it('uses the coordinates of an exact pin', () => {
  const url = createNavigationUrl({ ...location, isApproximate: false });

  expect(parseDestination(url)).toBe('11.55,104.92');
});

it('uses the URL-encoded text of an approximate pin', () => {
  const url = createNavigationUrl({ ...location, isApproximate: true });

  expect(parseDestination(url)).toBe(location.text);
});
