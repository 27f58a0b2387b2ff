import type { TagIdentity } from '@tapsake/data/tags/schemas';

import type { LinkDefaults } from '@app/features/scans/hooks/useScanSheet';
import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { BatchLinkScreen } from './screens/BatchLinkScreen';
import { LabelSheetScreen } from './screens/LabelSheetScreen';
import { LinkTagScreen } from './screens/LinkTagScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    BatchLink: { orgId: string; siteId?: string };
    LabelSheet: { orgId?: string; itemId?: string };
    /** A URL opens the form without `tag`, because it does not carry the UID. */
    LinkTag: LinkDefaults & { tag?: TagIdentity };
  }
}

export const tagScreens = (
  <>
    <RootStack.Screen name="BatchLink" component={BatchLinkScreen} />
    <RootStack.Screen name="LabelSheet" component={LabelSheetScreen} />
    <RootStack.Screen name="LinkTag" component={LinkTagScreen} options={MODAL_OPTIONS} />
  </>
);
