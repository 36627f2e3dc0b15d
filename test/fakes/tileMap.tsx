import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** `props` holds the latest props, through which a test reports the SDK's events. */
export function createFakeTileMap() {
  const fake = {
    props: null,
    fitToMarkers: jest.fn(),
    TileMap(props) {
      fake.props = props;
      useImperativeHandle(props.ref, () => ({fitToMarkers: fake.fitToMarkers}));
      return <View testID="tile-map" />;
    },
  };
  return fake;
}
