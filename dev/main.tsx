import './preview/addAccessibilityMethods';
import './preview/setReactNativeVersion';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/app/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { InsetMarkers } from './preview/InsetMarkers';
import { readPreviewOptions, removeScenarioParameter } from './preview/previewOptions';
import { PreviewShell } from './preview/PreviewShell';
import { simulateFontScale } from './preview/simulateFontScale';

const MIN_SHELL_WIDTH = 900;

// Detaches inactive tabs, which phones do by default. A browser would paint them under the active one.
enableScreens();

const options = readPreviewOptions();
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= MIN_SHELL_WIDTH) {
  root.render(<PreviewShell initialQuery={location.search} />);
} else {
  const services = await createPreviewServices(options);
  window.previewServices = services;
  simulateFontScale(options.fontScale);
  document.body.classList.toggle('with-insets', options.hasInsets);
  performance.mark('app-mount');
  root.render(
    <>
      <App services={services} />
      {options.hasInsets && <InsetMarkers />}
    </>,
  );
}
removeScenarioParameter();
