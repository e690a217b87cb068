import { createElement } from './systemUi';

/** Opens the browser's file chooser, which Playwright reports as a `filechooser` event. */
export async function chooseFile(accept: string): Promise<File | null> {
  const input = createElement('input', { type: 'file', accept, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return input.files?.[0] ?? null;
}
