import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SectionLabel} from '@/components/SectionLabel';
import {Text} from '@/components/Text';

const NOTICES = [
  'The data was selected, shortened and reformatted for this guide. Material under a share-alike licence stays under that licence. No publisher endorses the app.',
  'Contains public sector information licensed under the Open Government Licence v2.0 and v3.0.',
  'Contains modified Copernicus Climate Change Service information.',
  'Elevations were produced using Copernicus WorldDEM-90 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018, provided under COPERNICUS by the European Union and ESA; all rights reserved.',
];

export function LicenceNotices(): ReactElement {
  return (
    <>
      <SectionLabel label="Notices" />
      <View className="gap-2 px-gutter pb-4 pt-1">
        {NOTICES.map(notice => (
          <Text key={notice} size="caption" color="textSecondary">
            {notice}
          </Text>
        ))}
      </View>
    </>
  );
}
