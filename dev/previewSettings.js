import { createEmitter } from '../app/utils/events/createEmitter';

/**
 * The panel's choices, kept in the URL. An option is `{ name, label, values }`, whose first value
 * is the default, or `{ name, label }` for a button. `onChange(name, listener)` reports both.
 */
export function createPreviewSettings(options) {
  const changes = createEmitter();
  const getOption = (name) => options.find((option) => option.name === name);

  const settings = {
    get(name) {
      const value = new URLSearchParams(window.location.search).get(name);
      return value ?? getOption(name)?.values[0] ?? null;
    },
    set(name, value) {
      if (getOption(name)?.values) {
        const url = new URL(window.location.href);
        url.searchParams.set(name, value);
        window.history.replaceState(null, '', url);
      }
      changes.emit(name, value);
      if (name === 'loadSample') settings.set('scenario', 'sample');
      if (name === 'reset') {
        settings.set('camera', 'ask');
        settings.set('scenario', 'empty');
      }
    },
    onChange: (name, listener) =>
      changes.subscribe((changedName, value) => {
        if (changedName === name) listener(value);
      }),
  };

  window.addEventListener('message', ({ origin, data }) => {
    if (origin !== window.location.origin || !data?.previewOption) return;
    settings.set(data.previewOption.name, data.previewOption.value);
  });
  return settings;
}
