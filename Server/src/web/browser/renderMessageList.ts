import type { ThreadState } from '@tapsake/chat-client';

import { renderMessageRows } from '../messageRows.ts';
import { getElement } from './dom.ts';

/** Touches only new and changed rows, so that a screen reader announces only those. */
export function renderMessageList(state: ThreadState): void {
  const list = getElement('messages', HTMLOListElement);
  const template = document.createElement('template');
  template.innerHTML = renderMessageRows(state, new Date());

  for (const [index, row] of [...template.content.children].entries()) {
    const renderedRow = document.getElementById(row.id);
    if (!renderedRow) list.insertBefore(row, list.children.item(index));
    else if (!renderedRow.isEqualNode(row)) renderedRow.replaceWith(row);
  }
}
