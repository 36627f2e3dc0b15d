import type {ReactElement} from 'react';

import {
  SCENARIO_OPTIONS,
  type ScenarioName,
  getScenario,
  setScenario,
} from './scenario';

const SCENARIO_NAMES = Object.keys(SCENARIO_OPTIONS) as ScenarioName[];

export function ScenarioControls(): ReactElement {
  return (
    <>
      <h1>Preview scenarios</h1>
      {SCENARIO_NAMES.map(name => (
        <label key={name}>
          {name}
          <select
            defaultValue={getScenario(name)}
            onChange={event => setScenario(name, event.target.value)}>
            {[...new Set([...SCENARIO_OPTIONS[name], getScenario(name)])].map(
              value => (
                <option key={value}>{value}</option>
              ),
            )}
          </select>
        </label>
      ))}
    </>
  );
}
