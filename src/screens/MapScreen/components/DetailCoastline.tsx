import {type ReactElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import detailCells from '@/assets/map/coastlineDetail.json';
import {DETAIL_EXTENT, WORLD_LAYER_SIZE} from '@/constants/map';
import type {MapColors} from '@/constants/mapColors';

import type {Camera, Viewport} from '../geometry/camera';
import {hasOverlap} from '../geometry/rect';

interface DetailCoastlineProps {
  camera: Camera;
  viewport: Viewport;
  colors: MapColors;
}

/** Drawn beyond each edge of the screen, in dp, so that a short pan stays sharp. */
const OVERSCAN = 96;

function DetailCoastlineBase({
  camera,
  viewport,
  colors,
}: DetailCoastlineProps): ReactElement {
  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;
  const left = -camera.left - OVERSCAN;
  const top = -camera.top - OVERSCAN;
  const unitsPerDp = DETAIL_EXTENT / camera.worldSize;
  const area = {
    left: left * unitsPerDp,
    top: top * unitsPerDp,
    width: width * unitsPerDp,
    height: height * unitsPerDp,
  };
  // The inverse of the world layer's transform at `camera`.
  const transform = [
    {scale: WORLD_LAYER_SIZE / camera.worldSize},
    {translateX: left},
    {translateY: top},
  ];

  return (
    <View
      style={[
        styles.layer,
        {width, height, backgroundColor: colors.water, transform},
      ]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${area.left} ${area.top} ${area.width} ${area.height}`}>
        {detailCells
          .filter(cell => hasOverlap(cell, area))
          .map(cell => (
            <Path
              key={`${cell.left},${cell.top}`}
              d={cell.path}
              fill={colors.land}
            />
          ))}
      </Svg>
    </View>
  );
}

/**
 * The area around the screen, redrawn after each movement. Phones rasterise an SVG at the size of its view,
 * so a world-sized one would exhaust memory and an enlarged one would blur.
 */
export const DetailCoastline = memo(DetailCoastlineBase);

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, top: 0, transformOrigin: '0% 0%'},
});
