import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createBrowserServices } from './browser/browserServices';
import { installFontScaling } from './browser/fontScaling';
import { preventGridTouchDefaults } from './browser/gridTouchDefaults';
import { installReactNativeShims } from './browser/reactNativeShims';
import { installScrollLock } from './browser/scrollLock';
import { installSkiaDisposal } from './browser/skiaDisposal';
import { applyScenario } from './scenarios/applyScenario';

/** With `?scenario=<name>` the storage is temporary and holds that scenario's data. */
async function startBrowserPreview(): Promise<void> {
  installSkiaDisposal();
  installReactNativeShims();
  installFontScaling();
  installScrollLock();
  preventGridTouchDefaults();

  const scenarioName = new URLSearchParams(location.search).get('scenario');
  const services = await createBrowserServices({ isPersistent: scenarioName === null });
  if (scenarioName !== null) await applyScenario(services, scenarioName);
  registerRootComponent(() => createElement(App, { services }));
}

void startBrowserPreview();
