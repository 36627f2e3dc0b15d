import {atom, useAtom} from 'jotai';
import {useMemo} from 'react';

import {settingsAtom} from '@/atoms/settings';
import type {Settings} from '@/models/settings';

/** Like `useState` for one stored setting. Changes to other settings cause no render. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const settingAtom = useMemo(
    () =>
      atom(
        get => get(settingsAtom)[name],
        (_get, set, value: Settings[Name]) =>
          set(settingsAtom, {[name]: value}),
      ),
    [name],
  );
  return useAtom(settingAtom);
}
