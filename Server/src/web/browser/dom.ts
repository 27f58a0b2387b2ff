export function getElement<Type extends HTMLElement>(id: string, type: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof type)) throw new Error(`Element #${id} is not a ${type.name}`);
  return element;
}

/** Shows `message` above the form, or hides the notice for null. */
export function setFormError(message: string | null): void {
  getElement('form-error', HTMLElement).hidden = message === null;
  getElement('form-error-text', HTMLElement).textContent = message;
}
