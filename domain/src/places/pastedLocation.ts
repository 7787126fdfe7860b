import {
  convertKhmerDigits,
  isInCambodia,
  removeZeroWidthCharacters,
  type Coordinates,
} from '../common';

export type PastedLocation =
  | { kind: 'coordinates'; position: Coordinates }
  | { kind: 'outside_cambodia' }
  | { kind: 'link_without_coordinates' };

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
const PAIR = String.raw`(${DECIMAL}),[\s+]*(${DECIMAL})`;

/** In order of precedence: a place link has its pin after `!3d` and only its viewport after `@`. */
const URL_PATTERNS = [
  new RegExp(String.raw`.*!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(String.raw`[?&](?:q|query|destination|daddr)=(?:loc:)?${PAIR}`),
  new RegExp(String.raw`.*/${PAIR}`),
  new RegExp(String.raw`(?:@|^geo:|[?&](?:ll|center)=)${PAIR}`),
];
const DECIMAL_PAIR = /^\(?(-?\d{1,3}[.,]\d+)°?\s*([NS])?[\s,;]+(-?\d{1,3}[.,]\d+)°?\s*([EW])?\)?$/i;
const ANGLE = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*([\d.]+)["″”]?\s*`;
const SEXAGESIMAL_PAIR = new RegExp(String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`, 'i');

function toDegrees(
  [degrees = '', minutes = '0', seconds = '0']: (string | undefined)[],
  hemisphere = '',
): number {
  const value = Number(degrees.replace(',', '.')) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -value : value;
}

function parseUrl(url: string): Coordinates | null {
  const decodedUrl = url.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%40/g, '@');
  const match = URL_PATTERNS.map((pattern) => pattern.exec(decodedUrl)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function parsePair(text: string): Coordinates | null {
  const decimal = DECIMAL_PAIR.exec(text);
  if (decimal) {
    return { lat: toDegrees([decimal[1]], decimal[2]), lng: toDegrees([decimal[3]], decimal[4]) };
  }
  const angles = SEXAGESIMAL_PAIR.exec(text);
  if (!angles) return null;
  return {
    lat: toDegrees(angles.slice(1, 4), angles[4]),
    lng: toDegrees(angles.slice(5, 8), angles[8]),
  };
}

/** Reads coordinates or a map link without a network request. Returns null for any other text. */
export function parsePastedLocation(input: string): PastedLocation | null {
  const text = convertKhmerDigits(removeZeroWidthCharacters(input)).trim();
  const url = /(?:https?:\/\/|geo:|(?:www\.|maps\.)?google\.com|maps\.app\.goo\.gl)\S+/i.exec(
    text,
  )?.[0];
  const position = url ? parseUrl(url) : parsePair(text);
  if (!position) return url ? { kind: 'link_without_coordinates' } : null;
  // Cambodia's latitudes and longitudes do not overlap, so a swapped pair is unambiguous.
  const candidate = [position, { lat: position.lng, lng: position.lat }].find(isInCambodia);
  return candidate ? { kind: 'coordinates', position: candidate } : { kind: 'outside_cambodia' };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
