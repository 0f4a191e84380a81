import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { TestLoginPicker } from './TestLoginPicker';
import { devAdapters } from './adapters';
import { getDevApiUrl } from './apiUrl';
import { recordSampleAbsence } from './sampleAbsence';

void recordSampleAbsence();
const App = createApp(getDevApiUrl(), devAdapters);

function DevApp() {
  return (
    <>
      <App />
      <TestLoginPicker />
    </>
  );
}

registerRootComponent(DevApp);
