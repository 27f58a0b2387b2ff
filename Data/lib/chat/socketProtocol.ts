// The finder's page bundles this file, so it imports nothing.

export const SOCKET_PATH = '/socket';
export const SOCKET_SUBPROTOCOL = 'tapsake.v1';

/** A browser's WebSocket cannot set headers, so a token travels as the subprotocol `bearer.<token>`. */
export const BEARER_SUBPROTOCOL_PREFIX = 'bearer.';

/** The token is missing, unknown or revoked. A client does not reconnect after this code. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
