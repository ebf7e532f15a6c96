import '@fontsource-variable/inter/index.css';
import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { createBrowserServices } from './createBrowserServices';
import { completeOpenIdPopup, OPENID_REDIRECT_PATH } from './services/openId';

if (location.pathname === OPENID_REDIRECT_PATH) {
  void completeOpenIdPopup();
} else {
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={createBrowserServices()} />,
  );
}
