import { getElement } from './dom.ts';

/** Opens an attached photo in the viewer. Without a script, its link downloads it. */
export function setUpPhotoViewer(): void {
  getElement('messages', HTMLOListElement).addEventListener('click', (event) => {
    const link =
      event.target instanceof Element && event.target.closest<HTMLAnchorElement>('a.photo');
    if (!link) return;
    event.preventDefault();
    const image = getElement('viewer-image', HTMLImageElement);
    image.src = link.href;
    image.alt = link.querySelector('img')?.alt ?? '';
    getElement('viewer', HTMLDialogElement).showModal();
  });
}
