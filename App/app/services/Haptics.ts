export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerFeedback: (kind: HapticKind) => void;
}
