import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../utils/events/createEmitter';

/** `isOnline` is true until the system says otherwise. `onChange` reports each change of it. */
export function createNetwork() {
  // By default NetInfo tests reachability with requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const changes = createEmitter();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) changes.emit();
  });

  return { isOnline: () => isOnline, onChange: changes.subscribe };
}
