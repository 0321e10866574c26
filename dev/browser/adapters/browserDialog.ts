/** DialogAdapter over the HTML dialog element, since Alert does nothing in a browser. */
import type { DialogAdapter } from '../../../src/types/device';

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Resolves to the label of the pressed button, or to an empty string on Escape. */
function showDialog(
  title: string,
  message: string,
  buttonLabels: string[],
): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), {
    role: 'alertdialog',
    ariaLabel: title,
  });
  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', message),
  );
  for (const label of buttonLabels) {
    const button = createTextElement('button', label);
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialog: DialogAdapter = {
  async requestConfirmation({ title, message, cancelLabel, confirmLabel }) {
    return (
      (await showDialog(title, message, [cancelLabel, confirmLabel])) ===
      confirmLabel
    );
  },
  async showMessage(title, message) {
    await showDialog(title, message, ['OK']);
  },
};
