import { createContext } from 'react';

/** The `finderToken` of the open Thread screen, which it passes on to the screens that it opens. */
export const FinderTokenContext = createContext<string | undefined>(undefined);
