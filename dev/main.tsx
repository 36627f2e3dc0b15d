import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {ScenarioControls} from './ScenarioControls';
import {createPreviewServices} from './createPreviewServices';
import {getScenario, subscribeToScenario} from './scenario';

subscribeToScenario(() => {
  document.documentElement.style.fontSize = `${Number(getScenario('fontScale')) * 100}%`;
});

createRoot(document.getElementById('app')!).render(
  <App services={createPreviewServices()} />,
);
createRoot(document.getElementById('controls')!).render(<ScenarioControls />);
