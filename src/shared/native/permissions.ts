import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
} from 'react-native-permissions';
import type {
  KeyValueStorage,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Returns null for Android's photo picker, which needs no permission. */
function getSystemPermission(name: PermissionName): Permission | null {
  if (Platform.OS === 'ios') {
    const { CAMERA, PHOTO_LIBRARY } = PERMISSIONS.IOS;
    return name === 'camera' ? CAMERA : PHOTO_LIBRARY;
  }
  return name === 'camera' ? PERMISSIONS.ANDROID.CAMERA : null;
}

function getBlockedKey(name: PermissionName): string {
  return `blockedPermission.${name}`;
}

/**
 * Android reports `blocked` from `request` only, never from `check`, so
 * `storage` remembers it until the user has had a chance to change it.
 */
export function createPermissions(storage: KeyValueStorage): Permissions {
  async function recordStatus(
    name: PermissionName,
    status: SystemStatus,
  ): Promise<PermissionStatus> {
    if (status === 'blocked') {
      await storage.setItem(getBlockedKey(name), 'true');
    } else {
      await storage.removeItem(getBlockedKey(name));
    }
    return STATUSES[status];
  }

  return {
    async getStatus(name) {
      const permission = getSystemPermission(name);
      const status = permission ? await check(permission) : 'granted';
      if (status === 'denied' && Platform.OS === 'android') {
        const isBlocked = (await storage.getItem(getBlockedKey(name))) !== null;
        return isBlocked ? 'denied' : 'requestable';
      }
      return recordStatus(name, status);
    },

    async requestAccess(name) {
      const permission = getSystemPermission(name);
      const status = permission ? await request(permission) : 'granted';
      return recordStatus(name, status);
    },

    async openSettings() {
      // `check` cannot distinguish "Ask every time" from a blocked permission.
      await storage.removeItem(getBlockedKey('camera'));
      await openSettings('application');
    },
  };
}
