import { RootStack } from '@app/navigation/RootStack';

import { FinderComposerScreen } from './screens/FinderComposerScreen';
import { FinderThreadListScreen } from './screens/FinderThreadListScreen';
import { FinderViewScreen } from './screens/FinderViewScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    /** A scan passes its `scanId`. The owner's preview passes `isPreview`, and records nothing. */
    FinderView: { tagCode: string; scanId?: string; isPreview?: boolean };
    FinderComposer: {
      tagCode: string;
      scanId: string;
      itemName: string;
      thumbnailUrl: string | null;
    };
    FinderThreadList: undefined;
  }
}

export const finderScreens = (
  <>
    <RootStack.Screen name="FinderView" component={FinderViewScreen} />
    <RootStack.Screen name="FinderComposer" component={FinderComposerScreen} />
    <RootStack.Screen name="FinderThreadList" component={FinderThreadListScreen} />
  </>
);
