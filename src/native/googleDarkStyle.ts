import type {MapStyleElement} from 'react-native-maps';

import {
  DARK_MAP_BORDER_COLOR,
  DARK_MAP_ROAD_COLOR,
  MAP_COLORS,
} from '@/constants/mapColors';

const {water, land, label} = MAP_COLORS.dark;

export const GOOGLE_DARK_STYLE: MapStyleElement[] = [
  {elementType: 'geometry', stylers: [{color: land}]},
  {elementType: 'labels.text.fill', stylers: [{color: label}]},
  {elementType: 'labels.text.stroke', stylers: [{color: water}]},
  {featureType: 'water', elementType: 'geometry', stylers: [{color: water}]},
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{color: DARK_MAP_ROAD_COLOR}],
  },
  {
    featureType: 'transit.line',
    elementType: 'geometry',
    stylers: [{color: DARK_MAP_ROAD_COLOR}],
  },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{color: DARK_MAP_BORDER_COLOR}],
  },
];
