export function closeMenusOnOutsideClick(): void {
  document.addEventListener('pointerdown', (event) => {
    for (const menu of document.querySelectorAll('details')) {
      if (!event.composedPath().includes(menu)) menu.open = false;
    }
  });
}
