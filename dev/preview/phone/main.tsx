import './phone.css';

import { App } from '@app/App';

import { renderRoot } from '../renderRoot.ts';
import { installPhoneControls } from './installPhoneControls.ts';
import { previewServices } from './previewServices.ts';
import { NotificationBanner } from './system/NotificationBanner.tsx';
import { ShareSheet } from './system/ShareSheet.tsx';
import { SystemBars } from './system/SystemBars.tsx';

installPhoneControls();

renderRoot('app', <App services={previewServices} />);
renderRoot(
  'system',
  <>
    <SystemBars />
    <NotificationBanner notifications={previewServices.notifications} />
    <ShareSheet sharing={previewServices.sharing} />
  </>,
);
