import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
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
      <Text
        role="heading"
        size="caption"
        weight="semibold"
        color="textSecondary"
        className="pb-2 pt-4">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={value}
        onSelect={setValue}
      />
    </View>
  );
}
