import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DesktopFrame } from './desktop-frame';
import { createPreviewEnvironment } from './environment';
import { Phone } from './phone';

const DESKTOP_MIN_WIDTH = 800;

async function startPhone(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const environment = await createPreviewEnvironment(query.get('api'));
  // Gives the browser console access to the states that have no control.
  Object.assign(window.parent, { preview: environment });
  registerRootComponent(() => createElement(Phone, { environment }));
}

if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  registerRootComponent(DesktopFrame);
} else {
  void startPhone();
}
