import { BILLING_OPTIONS } from './services/billing';
import { CAPTURE_OPTIONS } from './services/capture';
import { CLOUD_OPTIONS } from './services/cloud';
import { FILE_OPTIONS } from './services/files';
import { LABEL_OPTIONS } from './services/labels';
import { PEEK_OPTIONS } from './services/peek';
import { SEARCH_OPTIONS } from './services/search';
import { DEVICES } from '../test/support/devices';

export const PREVIEW_OPTIONS = [
  { name: 'loadSample', label: 'Load sample garage' },
  { name: 'reset', label: 'Reset to a fresh install' },
  { name: 'scenario', label: 'Inventory', values: ['empty', 'sample', 'free', 'longest', 'large'] },
  { name: 'device', label: 'Device', values: Object.keys(DEVICES) },
  { name: 'locale', label: 'System language', values: ['en-US', 'es-ES'] },
  { name: 'network', label: 'Network', values: ['online', 'offline'] },
  { name: 'disk', label: 'Disk', values: ['free', 'full', 'corrupt'] },
  { name: 'camera', label: 'Camera permission', values: ['ask', 'granted', 'denied'] },
  ...PEEK_OPTIONS,
  ...CAPTURE_OPTIONS,
  ...LABEL_OPTIONS,
  ...SEARCH_OPTIONS,
  ...CLOUD_OPTIONS,
  ...BILLING_OPTIONS,
  ...FILE_OPTIONS,
];
