import './panel.css';

import { renderRoot } from '../renderRoot.ts';
import { PreviewPage } from './PreviewPage.tsx';

renderRoot('preview', <PreviewPage />);
