export {
  createSocketClient,
  MessageRejectedError,
  type SocketClient,
  type SocketEvent,
} from './createSocketClient.ts';
export type { ConnectionStatus } from './createTransport.ts';
export { followThread, sendReadReceipt } from './followThread.ts';
export {
  addMessages,
  applySnapshot,
  getOlderMessagesCursor,
  type ThreadState,
} from './threadState.ts';
