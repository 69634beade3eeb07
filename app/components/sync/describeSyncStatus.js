import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const ICONS_BY_STATE = {
  starting: 'cloud-outline',
  signedOut: 'phone-portrait-outline',
  accountChanged: 'person-circle-outline',
  offline: 'cloud-offline-outline',
  syncing: 'sync-outline',
  upToDate: 'cloud-done-outline',
  storageFull: 'warning-outline',
  zoneDeleted: 'pause-circle-outline',
  accessUnconfirmed: 'key-outline',
  failed: 'warning-outline',
};

const ATTENTION_STATES = [
  'accountChanged',
  'storageFull',
  'zoneDeleted',
  'accessUnconfirmed',
  'failed',
];

function getLabel({ state, pendingCount, progress }, t) {
  if (state === 'offline' && pendingCount > 0)
    return t('sync.offlineCount', { count: pendingCount });
  if (state === 'syncing' && progress?.totalCount) {
    const percentage = Math.floor((100 * progress.count) / progress.totalCount);
    return t('sync.syncingPercentage', { percentage });
  }
  return t(`sync.states.${state}.label`);
}

function getMessage({ state, errorCode, errorZoneId, isFirstPullRunning }, translator, provider) {
  const { t, describeError } = translator;
  const params = { cloud: t(`sync.providers.${provider}`) };
  if (state === 'failed' || state === 'accessUnconfirmed')
    return describeError({ code: errorCode });
  if (state === 'signedOut') return t(`sync.states.signedOut.${provider}`);
  if (state === 'storageFull' && errorZoneId !== OWN_ZONE_ID) return t('sync.ownerStorageFull');
  if (isFirstPullRunning) return t('sync.firstPull', params);
  return t(`sync.states.${state}.message`, params);
}

/** Returns how a SyncStatus is shown: `label` is its short form, for a row or a summary line. */
export function describeSyncStatus(status, translator, provider) {
  return {
    icon: ICONS_BY_STATE[status.state],
    needsAttention: ATTENTION_STATES.includes(status.state),
    label: getLabel(status, translator.t),
    title: translator.t(`sync.states.${status.state}.title`),
    message: getMessage(status, translator, provider),
  };
}
