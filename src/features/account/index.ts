export { AppearanceProvider } from './hooks/appearance';
export { AccountScreen } from './screens/AccountScreen';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { SyncStatusScreen } from './screens/SyncStatusScreen';
