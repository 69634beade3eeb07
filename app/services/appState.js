import { AppState } from 'react-native';

/** iOS's 'inactive', as under a system dialog or in the app switcher, counts as foreground. */
export function createAppState() {
  return {
    isForeground: () => AppState.currentState !== 'background',
    onChange(listener) {
      const subscription = AppState.addEventListener('change', () => listener());
      return () => subscription.remove();
    },
  };
}
