import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/services';

/** A `PermissionStatus` in localStorage under this key overrides 'granted'. */
function getStorageKey(name: PermissionName): string {
  return `preview.permission.${name}`;
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const status = localStorage.getItem(getStorageKey(name));
  return status === 'denied' || status === 'requestable' ? status : 'granted';
}

function grantAccess(name: PermissionName): void {
  localStorage.setItem(getStorageKey(name), 'granted');
}

export const permissions: Permissions = {
  getStatus,

  async requestAccess(name) {
    if ((await getStatus(name)) === 'requestable') {
      grantAccess(name);
    }
    return getStatus(name);
  },

  /** Simulates a user who allows everything in Settings, then returns. */
  async openSettings() {
    grantAccess('camera');
    grantAccess('photos');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
