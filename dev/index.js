import { registerRootComponent } from 'expo';

import PreviewApp from './PreviewApp';
import PreviewHost from './PreviewHost';

const MIN_PANEL_WINDOW_WIDTH = 760;

const isPanelHidden = new URLSearchParams(window.location.search).get('panel') === 'hidden';
const hasPanel = !isPanelHidden && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH;

registerRootComponent(hasPanel ? PreviewHost : PreviewApp);
