import { memo, useId } from 'react';
import { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { DRAWING_ZOOM, METERS_PER_UNIT, type Basemap } from './drawing';
import { PARKS, PRIMARY_ROADS, RIVERS, SECONDARY_ROADS, STREET_GRIDS } from './sketch';

export const MAP_COLORS = {
  land: '#EFECE4',
  water: '#C3E2EA',
  park: '#D6E8CB',
  road: '#FFFFFF',
  primaryRoad: '#FBE7BC',
  building: '#E7E3D9',
  label: '#66625A',
  landmark: '#7A6A4F',
  waterLabel: '#34626F',
};

const MIN_LOCAL_ROAD_ZOOM = 10.6;
const MIN_BUILDING_ZOOM = 13.4;
/** Roads widen with the zoom, but more slowly than the map's scale. */
const ROAD_GROWTH_EXPONENT = 0.6;
const STREET_TILE_SIZE = 240;
/** One repeating tile of streets. Uneven spacing and dead ends keep it from looking like a mesh. */
const STREET_TILE_PATH =
  'M10 0V240M58 0V240M92 0V128M128 0V240M170 74V240M204 0V240M34 128V212' +
  'M0 8H240M0 30H128M128 38H240M0 52H204M0 74H240M58 100H240M0 96H10M0 128H240' +
  'M0 150H58M58 156H204M0 182H240M10 212H170M170 218H240M92 182V240M204 152H240M0 38H10M0 218H10';

interface LayerProps {
  /** Drawing units for one point of line width. */
  lineScale: number;
  zoom: number;
}

function Roads({
  secondary,
  primary,
  lineScale,
}: {
  secondary?: string;
  primary?: string;
  lineScale: number;
}) {
  return (
    <>
      <Path d={secondary} stroke={MAP_COLORS.road} strokeWidth={5.5 * lineScale} />
      <Path d={primary} stroke={MAP_COLORS.primaryRoad} strokeWidth={7.5 * lineScale} />
    </>
  );
}

function StreetGrids({ lineScale, zoom }: LayerProps) {
  // Pattern IDs are global in a browser, where several maps can be mounted.
  const idPrefix = useId();
  return STREET_GRIDS.map(({ degrees, path }) => {
    const patternId = `${idPrefix}${degrees}`;
    return (
      <G key={degrees}>
        <Defs>
          <Pattern
            id={patternId}
            width={STREET_TILE_SIZE}
            height={STREET_TILE_SIZE}
            patternUnits="userSpaceOnUse"
            patternTransform={`rotate(${degrees})`}
          >
            <Rect width={STREET_TILE_SIZE} height={STREET_TILE_SIZE} fill={MAP_COLORS.land} />
            {zoom >= MIN_BUILDING_ZOOM && (
              <>
                {/* A wide dashed line, with its middle erased, leaves a row of houses on each side. */}
                <Path
                  d={STREET_TILE_PATH}
                  stroke={MAP_COLORS.building}
                  strokeWidth={20}
                  strokeDasharray={[7, 1.5, 4, 1.5, 10, 3]}
                  strokeLinecap="butt"
                />
                <Path d={STREET_TILE_PATH} stroke={MAP_COLORS.land} strokeWidth={6} />
              </>
            )}
            <Path d={STREET_TILE_PATH} stroke={MAP_COLORS.road} strokeWidth={2.6 * lineScale} />
          </Pattern>
        </Defs>
        <Path d={path} fill={`url(#${patternId})`} />
      </G>
    );
  });
}

function SketchLayers({ lineScale, zoom }: LayerProps) {
  return (
    <>
      {zoom >= MIN_LOCAL_ROAD_ZOOM && <StreetGrids lineScale={lineScale} zoom={zoom} />}
      <Path d={PARKS} fill={MAP_COLORS.park} />
      {RIVERS.map(({ name, path, widthMeters }) => (
        <Path
          key={name}
          d={path}
          stroke={MAP_COLORS.water}
          strokeWidth={widthMeters / METERS_PER_UNIT}
        />
      ))}
      <Roads secondary={SECONDARY_ROADS} primary={PRIMARY_ROADS} lineScale={lineScale} />
    </>
  );
}

function SurveyLayers({ basemap, lineScale, zoom }: LayerProps & { basemap: Basemap }) {
  return (
    <>
      <Path d={basemap.water} fill={MAP_COLORS.water} fillRule="evenodd" />
      <Path d={basemap.park} fill={MAP_COLORS.park} />
      {zoom >= MIN_LOCAL_ROAD_ZOOM && (
        <Path d={basemap.road_local} stroke={MAP_COLORS.road} strokeWidth={2.6 * lineScale} />
      )}
      <Roads
        secondary={basemap.road_secondary}
        primary={basemap.road_primary}
        lineScale={lineScale}
      />
    </>
  );
}

/** Draws `basemap`, or the sketch when it is null. */
export const BasemapLayers = memo(function BasemapLayers({
  basemap,
  zoom,
}: {
  basemap: Basemap | null;
  zoom: number;
}) {
  const props = { zoom, lineScale: 2 ** ((zoom - DRAWING_ZOOM) * (ROAD_GROWTH_EXPONENT - 1)) };
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {basemap ? <SurveyLayers basemap={basemap} {...props} /> : <SketchLayers {...props} />}
    </G>
  );
});
