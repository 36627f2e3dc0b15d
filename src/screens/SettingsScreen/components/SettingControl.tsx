import type {ReactElement} from 'react';

import {SectionLabel} from '@/components/SectionLabel';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useSetting} from '@/hooks/useSetting';
import type {Settings} from '@/models/settings';

type ChoiceSettingName = 'mapStyle' | 'unit' | 'temperatureUnit';

interface SettingControlProps<Name extends ChoiceSettingName> {
  name: Name;
  label: string;
  options: Record<Settings[Name], string>;
}

export function SettingControl<Name extends ChoiceSettingName>({
  name,
  label,
  options,
}: SettingControlProps<Name>): ReactElement {
  const [value, setValue] = useSetting(name);
  return (
    <>
      <SectionLabel label={label} />
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={value}
        onSelect={setValue}
        className="px-gutter pt-1"
      />
    </>
  );
}
