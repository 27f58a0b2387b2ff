import { lightColors } from '@app/theme/colors';

import { BRAND_TAG_PATH, BRAND_WAVES_PATH } from './BrandMark';

const { scanAccent, onScanAccent } = lightColors;

/** BrandMark as markup, for printed documents. */
export const BRAND_MARK_SVG = `
  <svg class="mark" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="22" fill="${scanAccent}"/>
    <g transform="translate(49.2 46.8) rotate(45) scale(.85)">
      <path d="${BRAND_TAG_PATH}" fill="${onScanAccent}" fill-rule="evenodd"/>
      <path d="${BRAND_WAVES_PATH}" fill="none" stroke="${onScanAccent}" stroke-width="6.2" stroke-linecap="round"/>
    </g>
  </svg>`;
