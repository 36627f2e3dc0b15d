import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SectionLabel} from '@/components/SectionLabel';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useSetting} from '@/hooks/useSetting';
import type {Settings} from '@/models/settings';

type ChoiceSettingName = 'mapStyle' | 'unit' | 'temperatureUnit';

interface SettingControlProps<Name extends ChoiceSettingName> {
  name: Name;
  label: string;
  options: Record<Settings[Name], string>;
  className: string;
}

export function SettingControl<Name extends ChoiceSettingName>({
  name,
  label,
  options,
  className,
}: SettingControlProps<Name>): ReactElement {
  const [value, setValue] = useSetting(name);
  return (
    <View className={className}>
      <SectionLabel label={label} className="-mx-gutter mb-1" />
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={value}
        onSelect={setValue}
      />
    </View>
  );
}
