import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

// A fixed size, to fit in the margin below the controls.
const TEXT_STYLE = {fontSize: 10, lineHeight: 14};

export function SatelliteCredit(): ReactElement {
  return (
    <View className="absolute bottom-0 right-0 rounded-tl-sm bg-overlay px-1.5">
      <Text color="white" allowFontScaling={false} style={TEXT_STYLE}>
        NASA Blue Marble
      </Text>
    </View>
  );
}
