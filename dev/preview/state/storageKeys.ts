/** The app's keys share `localStorage` with the preview's own state. */
export const APP_KEY_PREFIX = 'app.';
export const SESSION_KEY = `${APP_KEY_PREFIX}session.v1`;
export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';
export const TAG_KEY_PREFIX = 'preview.tag.';
export const ADDED_TAG_COUNT_KEY = 'preview.addedTagCount';
