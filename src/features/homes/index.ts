export { HomeSelectField } from './components/HomeSelectField';
export { HomeSwitcher } from './components/HomeSwitcher';
export { SelectedHomeProvider, useSelectedHome } from './hooks/selectedHome';
export { FirstHomeScreen } from './screens/FirstHomeScreen';
export { HomeFormScreen } from './screens/HomeFormScreen';
