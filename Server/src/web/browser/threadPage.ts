import {
  createSocketClient,
  followThread,
  sendReadReceipt,
  type ThreadState,
} from '@tapsake/chat-client';

import { closeMenusOnOutsideClick } from './closeMenusOnOutsideClick.ts';
import { getElement } from './dom.ts';
import { renderMessageList } from './renderMessageList.ts';
import { reportVisit } from './reportVisit.ts';
import { setUpEarlierMessages } from './setUpEarlierMessages.ts';
import { setUpPhotoViewer } from './setUpPhotoViewer.ts';
import { setUpThreadComposer } from './setUpThreadComposer.ts';

let state = JSON.parse(getElement('initial-state', HTMLDataElement).value) as ThreadState;
const client = createSocketClient({ serverUrl: location.origin });
const renderControls = setUpThreadComposer(client, () => state.thread);

function getState(): ThreadState {
  return state;
}

function setState(nextState: ThreadState): void {
  state = nextState;
  renderMessageList(state);
  renderControls();
  if (!document.hidden) sendReadReceipt(client, state);
}

setState(state);
followThread(client, { getState, setState });
client.subscribe((event) => {
  if (event.type === 'connection.changed') renderControls();
});
client.connect();
getElement('refresh', HTMLAnchorElement).remove();

window.addEventListener('offline', client.disconnect);
window.addEventListener('online', client.connect);
document.addEventListener('visibilitychange', () => {
  if (document.hidden) return;
  client.connect();
  sendReadReceipt(client, state);
});
window.addEventListener('beforeunload', (event) => {
  const hasUnsentMessage = getElement('outbox', HTMLOListElement).hasChildNodes();
  if (hasUnsentMessage) event.preventDefault();
});

setUpEarlierMessages(getState, setState);
setUpPhotoViewer();
closeMenusOnOutsideClick();
reportVisit();
