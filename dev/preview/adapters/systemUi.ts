const BANNER_DURATION_MS = 6_000;
const PANEL_STYLE = `box-sizing: border-box; padding: 16px; border: 0; border-radius: 12px;
  background: #f2f2f7; color: #111; color-scheme: light; font: 15px system-ui;
  overflow-wrap: anywhere; width: calc(100% - 16px); max-width: 420px;`;

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]> = {},
): HTMLElementTagNameMap[TagName] {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows a modal dialog named `title` in place of an OS sheet, and resolves when it closes. */
export function showSystemSheet(title: string, content: HTMLElement[]): Promise<void> {
  const dialog = createElement('dialog', { ariaLabel: title });
  dialog.style.cssText = `${PANEL_STYLE} margin: auto auto 8px;`;
  const closeButton = createElement('button', {
    textContent: 'Close',
    onclick: () => dialog.close(),
  });
  closeButton.style.cssText = 'display: block; width: 100%; height: 44px; margin-top: 16px;';
  dialog.append(createElement('h2', { textContent: title }), ...content, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

/** Shows a button with the test ID `system-notification` in place of an OS notification. */
export function showSystemBanner(title: string, body: string, onTap: () => void): HTMLElement {
  const banner = createElement('button', {
    onclick: () => {
      banner.remove();
      onTap();
    },
  });
  banner.dataset.testid = 'system-notification';
  banner.style.cssText = `${PANEL_STYLE} position: fixed; inset: 8px 0 auto; margin: auto;
    z-index: 10000; display: grid; text-align: start;`;
  banner.append(
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return banner;
}
