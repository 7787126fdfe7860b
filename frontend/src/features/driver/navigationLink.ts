import type { Location } from '@super-delivery/domain';

/** Opens directions in Google Maps, or in the browser without it. A fallback pin uses its text. */
export function createNavigationUrl({ lat, lng, text, isApproximate }: Location): string {
  const destination = isApproximate ? text : `${lat},${lng}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`;
}
