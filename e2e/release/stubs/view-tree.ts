import { createStub, SCREEN } from './host';

const ROW_HEIGHT = 60;
// The worklets library cannot copy an object of this realm. It passes one with this key by reference.
const HOST_OBJECT_MARKER = { REANIMATED_MAGIC_KEY: true };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export interface ViewNode {
  tag: number;
  viewName: string;
  props: Record<string, unknown>;
  children: ViewNode[];
  fiber: unknown;
}

type Props = ViewNode['props'];
type MeasureCallback = (...values: number[]) => void;

/** There is no layout engine: a view that scrolls fills the screen, and any other is one row. */
function getFrame(node: ViewNode) {
  const isScrollable = listDescendants([node]).some(({ viewName }) => viewName === 'RCTScrollView');
  return { x: 0, y: 0, width: SCREEN.width, height: isScrollable ? SCREEN.height : ROW_HEIGHT };
}

export function listDescendants(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => [node, ...listDescendants(node.children)]);
}

/** The native side of React Native's renderer, as a tree in memory. */
export function createViewTree() {
  let rootNodes: ViewNode[] = [];
  let handleEvent: (fiber: unknown, type: string, payload: object) => void;
  const mountedTags = new Set<number>();

  function dispatchEvent(node: ViewNode, type: string, payload: object = {}): void {
    handleEvent(node.fiber, type, { target: node.tag, timestamp: performance.now(), ...payload });
  }

  function dispatchMountEvents(): void {
    for (const node of listDescendants(rootNodes)) {
      const isModal = node.viewName === 'RCTModalHostView';
      if (isModal && node.props.visible === false) dispatchEvent(node, 'topDismiss');
      if (mountedTags.has(node.tag)) continue;
      mountedTags.add(node.tag);
      if (isModal) dispatchEvent(node, 'topShow');
      if (node.viewName === 'RNCSafeAreaProvider')
        dispatchEvent(node, 'topInsetsChange', { insets: INSETS, frame: SCREEN });
      if (node.props.onLayout)
        dispatchEvent(node, 'topLayout', { layout: { ...getFrame(node), ...HOST_OBJECT_MARKER } });
    }
  }

  function cloneNode(node: ViewNode, children: ViewNode[], props?: Props): ViewNode {
    return { ...node, children: [...children], props: { ...node.props, ...props } };
  }

  const measurements = {
    measure: (node: ViewNode, callback: MeasureCallback) =>
      callback(...Object.values(getFrame(node)), 0, 0),
    measureInWindow: (node: ViewNode, callback: MeasureCallback) =>
      callback(...Object.values(getFrame(node))),
    measureLayout: (
      node: ViewNode,
      _parent: ViewNode,
      _onError: unknown,
      callback: MeasureCallback,
    ) => callback(...Object.values(getFrame(node))),
    getBoundingClientRect: (node: ViewNode) => Object.values(getFrame(node)),
  };

  const uiManager = createStub({
    ...measurements,
    createNode: (
      tag: number,
      viewName: string,
      _rootTag: number,
      props: Props,
      fiber: unknown,
    ) => ({ tag, viewName, props: { ...props }, children: [], fiber, ...HOST_OBJECT_MARKER }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node, []),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => cloneNode(node, [], props),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes: ViewNode[], child: ViewNode) => nodes.push(child),
    completeRoot(_rootTag: number, nodes: ViewNode[]) {
      rootNodes = nodes;
      setImmediate(dispatchMountEvents);
    },
    registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
  });

  return { uiManager, measurements, dispatchEvent, getRootNodes: () => rootNodes };
}

export type ViewTree = ReturnType<typeof createViewTree>;
