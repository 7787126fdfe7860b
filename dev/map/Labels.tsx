import places from '@super-delivery/backend/data/places.json';
import type { Coordinates } from '@super-delivery/domain';
import type { Point, Size } from '@super-delivery/frontend/src/features/map/projection';
import { fontFamilies } from '@super-delivery/frontend/src/theme';
import { Circle, G, Text } from 'react-native-svg';

import { MAP_COLORS } from './BasemapLayers';
import { DISTRICT_LABELS, RIVER_LABELS } from './sketch';

const FONT_SIZE = 10;
const CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 30;
const MARKER_WIDTH = 44;
const MAX_LANDMARK_NAME_LENGTH = 26;
const NON_LANDMARK_KINDS = ['province', 'district', 'commune', 'neighborhood', 'street', 'city'];

interface Label extends Coordinates {
  text: string;
  minZoom: number;
  maxZoom?: number;
  color: string;
  hasDot?: boolean;
}

/** In order of precedence where labels overlap. */
const LABELS: Label[] = [
  ...RIVER_LABELS.map((label) => ({ ...label, minZoom: 11, color: MAP_COLORS.waterLabel })),
  ...DISTRICT_LABELS.map((label) => ({
    ...label,
    text: label.text.toUpperCase(),
    minZoom: 11,
    color: MAP_COLORS.label,
  })),
  ...places
    .filter(
      ({ kind, nameEn }) =>
        !NON_LANDMARK_KINDS.includes(kind) && nameEn.length <= MAX_LANDMARK_NAME_LENGTH,
    )
    .map(({ nameEn, lat, lng }) => ({
      text: nameEn,
      lat,
      lng,
      minZoom: 13.4,
      color: MAP_COLORS.landmark,
      hasDot: true,
    })),
  ...places
    .filter(({ kind }) => kind === 'city')
    .map(({ nameEn, lat, lng }) => ({
      text: nameEn,
      lat,
      lng,
      minZoom: 0,
      maxZoom: 11,
      color: MAP_COLORS.label,
      hasDot: true,
    })),
];

interface LabelsProps {
  zoom: number;
  size: Size;
  locate: (position: Coordinates) => Point;
  markerPositions: Coordinates[];
}

/** Draws the labels in view that overlap no marker and no other label. */
export function Labels({ zoom, size, locate, markerPositions }: LabelsProps) {
  const occupiedBoxes = markerPositions.map((position) => ({
    ...locate(position),
    width: MARKER_WIDTH,
  }));
  const visibleLabels: (Label & Point)[] = [];
  for (const label of LABELS) {
    const { x, y } = locate(label);
    const width = label.text.length * CHARACTER_WIDTH;
    const isInView = x > width / 2 && x < size.width - width / 2 && y > 0 && y < size.height;
    const overlaps = occupiedBoxes.some(
      (box) => Math.abs(box.x - x) < (box.width + width) / 2 && Math.abs(box.y - y) < LABEL_HEIGHT,
    );
    const isInZoomRange = zoom >= label.minZoom && zoom < (label.maxZoom ?? Infinity);
    if (!isInZoomRange || !isInView || overlaps) continue;
    occupiedBoxes.push({ x, y, width });
    visibleLabels.push({ ...label, x, y });
  }

  return visibleLabels.map(({ text, lat, color, hasDot, x, y }) => (
    <G key={`${text}:${lat}`} fill={color}>
      {hasDot && <Circle cx={x} cy={y} r={3.5} stroke={MAP_COLORS.road} strokeWidth={1.5} />}
      <Text
        x={x}
        y={hasDot ? y + 16 : y + FONT_SIZE / 2}
        fontFamily={fontFamilies.regular}
        fontSize={FONT_SIZE}
        letterSpacing={hasDot ? 0 : 0.8}
        textAnchor="middle"
      >
        {text}
      </Text>
    </G>
  ));
}
