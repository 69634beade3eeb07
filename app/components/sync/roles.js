export const MEMBER_ROLES = ['editor', 'viewer'];

export const ICONS_BY_ROLE = { editor: 'create-outline', viewer: 'eye-outline' };
