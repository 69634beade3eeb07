import { applyCloudState, CLOUD_STATES, REMOTE_EVENTS } from './cloudStates';
import { openPreviewCloud, OWNER_NAME } from './openPreviewCloud';
import { createFakeCloudStore } from '../../test/fakes/createFakeCloudStore';

const MEMBER_NAME = 'Ben';
const INVITEE_NAMES = ['Ben Ortiz', 'Carmen Ruiz', 'dani.fernandez-de-la-vega@example.com'];

export const CLOUD_OPTIONS = [
  { name: 'role', label: 'Household role', values: ['owner', 'editor', 'viewer'] },
  { name: 'provider', label: 'Cloud', values: ['icloud', 'drive'] },
  { name: 'cloud', label: 'Cloud state', values: CLOUD_STATES },
  {
    name: 'remote',
    label: 'On another device',
    values: ['nothing', ...Object.keys(REMOTE_EVENTS)],
  },
];

/** Stands in for iCloud's sharing sheet, where the user picks the next person. */
function pickInvitees(cloudStore, cloud) {
  cloudStore.intercept('share', (request, send) => {
    const { participants } = cloud.getZone(OWNER_NAME).state;
    const isInvited = (name) => participants.some(({ id }) => id === name);
    cloudStore.setInviteeName(INVITEE_NAMES.find((name) => !isInvited(name)));
    return send();
  });
}

/** The in-memory cloud of the tests, as Ana (the owner) or as Ben (a member of her household). */
export async function createPreviewCloudStore(context) {
  const { settings, network, photoStore } = context;
  const role = settings.get('role');
  const userName = role === 'owner' ? OWNER_NAME : MEMBER_NAME;
  const cloud = await openPreviewCloud(context, role === 'owner' ? null : { userName, role });
  const provider = settings.get('provider');
  const cloudStore = createFakeCloudStore({ network, photoStore, cloud, userName, provider });
  pickInvitees(cloudStore, cloud);

  let clearState = applyCloudState(settings.get('cloud'), { cloud, cloudStore, userName });
  settings.onChange('cloud', (state) => {
    clearState();
    clearState = applyCloudState(state, { cloud, cloudStore, userName });
    cloud.emitChange();
  });
  settings.onChange('remote', (eventName) => REMOTE_EVENTS[eventName]?.(cloud));
  settings.onChange('provider', () => window.location.reload());
  return cloudStore;
}
