import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { TestLoginPicker } from './TestLoginPicker';
import { devAdapters } from './adapters';
import { getDevApiUrl } from './apiUrl';
import { exposePreviewControls } from './previewControls';
import { recordSampleAbsence } from './sampleAbsence';

exposePreviewControls();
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
