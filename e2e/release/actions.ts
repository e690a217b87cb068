import { expect } from '@playwright/test';

import type { RunningApp } from './runtime';
import { listDescendants, type ViewNode } from './stubs/view-tree';

const POLL_OPTIONS = { intervals: [20] };

/** What a screen reader reaches: the top screen of each stack, and no inactive tab. */
function listExposedNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes
    .filter(
      ({ props }) =>
        !props.accessibilityElementsHidden &&
        props.importantForAccessibility !== 'no-hide-descendants',
    )
    .flatMap((node) => {
      const children = node.viewName === 'RNSScreenStack' ? node.children.slice(-1) : node.children;
      return [node, ...listExposedNodes(children)];
    });
}

export function listModals({ viewTree }: RunningApp): ViewNode[] {
  return listDescendants(viewTree.getRootNodes()).filter(
    ({ viewName }) => viewName === 'RCTModalHostView',
  );
}

function listVisibleNodes(app: RunningApp): ViewNode[] {
  const topModal = listModals(app).at(-1);
  return listExposedNodes(topModal ? [topModal] : app.viewTree.getRootNodes());
}

function joinTexts(nodes: ViewNode[]): string {
  return nodes
    .filter(({ viewName }) => viewName === 'RCTRawText')
    .map(({ props }) => String(props.text))
    .join(' ');
}

function findNode(app: RunningApp, role: string, name: string | RegExp): ViewNode | undefined {
  return listVisibleNodes(app).find(({ viewName, props, children }) => {
    const nodeRole = viewName.includes('TextInput')
      ? 'textbox'
      : (props.role ?? props.accessibilityRole);
    if (
      nodeRole !== role ||
      (props.accessibilityState as { disabled?: boolean } | undefined)?.disabled
    )
      return false;
    const label =
      (props.accessibilityLabel as string | undefined) ?? joinTexts(listExposedNodes(children));
    return typeof name === 'string' ? label.includes(name) : name.test(label);
  });
}

/** Fails with the app's errors and the text of its screen, which explain a missing control. */
export async function waitForNode(
  app: RunningApp,
  role: string,
  name: string | RegExp,
): Promise<ViewNode> {
  let node: ViewNode | undefined;
  await expect(() => {
    node = findNode(app, role, name);
    const details = [
      `A ${role} named ${name}, on: ${joinTexts(listVisibleNodes(app))}`,
      ...app.errorMessages,
    ];
    expect(node, details.join('\n')).toBeDefined();
  }).toPass({ ...POLL_OPTIONS, timeout: 20_000 });
  return node as ViewNode;
}

export function waitUntilAbsent(
  app: RunningApp,
  role: string,
  name: string | RegExp,
): Promise<void> {
  return expect.poll(() => hasNode(app, role, name), POLL_OPTIONS).toBe(false);
}

export function hasNode(app: RunningApp, role: string, name: string | RegExp): boolean {
  return findNode(app, role, name) !== undefined;
}

export function waitForText(app: RunningApp, text: string): Promise<void> {
  return expect.poll(() => joinTexts(listVisibleNodes(app)), POLL_OPTIONS).toContain(text);
}

export async function pressNode(
  app: RunningApp,
  role: string,
  name: string | RegExp,
): Promise<void> {
  const node = await waitForNode(app, role, name);
  const touch = {
    identifier: 0,
    target: node.tag,
    timestamp: performance.now(),
    locationX: 100,
    locationY: 20,
    pageX: 100,
    pageY: 20,
  };
  app.viewTree.dispatchEvent(node, 'topTouchStart', {
    ...touch,
    touches: [touch],
    changedTouches: [touch],
  });
  app.viewTree.dispatchEvent(node, 'topTouchEnd', {
    ...touch,
    touches: [],
    changedTouches: [touch],
  });
  app.gestures.dispatchTap(node.tag, { x: touch.locationX, y: touch.locationY });
  // React renders the result in a later task.
  await new Promise((resolve) => setTimeout(resolve, 20));
}

export async function fillTextField(app: RunningApp, name: string, text: string): Promise<void> {
  app.viewTree.dispatchEvent(await waitForNode(app, 'textbox', name), 'topChange', {
    text,
    eventCount: 1,
  });
}

/** As Android's back button does. */
export async function closeModals(app: RunningApp): Promise<void> {
  for (const [index, modal] of [...listModals(app).entries()].reverse()) {
    app.viewTree.dispatchEvent(modal, 'topRequestClose');
    await expect.poll(() => listModals(app).length, POLL_OPTIONS).toBe(index);
  }
}
