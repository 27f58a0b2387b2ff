import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: Haptics = {
  triggerFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]),
};
