import type { HapticKind, Haptics } from '@app/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredKinds: HapticKind[] = [];

  triggerFeedback = (kind: HapticKind) => {
    this.triggeredKinds.push(kind);
  };
}
