// React Native's renderer hands its views to this in place of Fabric. Nothing is laid out or drawn.
import { inert } from './runtime.js';

export const WINDOW = { x: 0, y: 0, width: 1280, height: 800, scale: 2, fontScale: 1 };
const SAFE_AREA = { frame: WINDOW, insets: { top: 24, right: 0, bottom: 20, left: 0 } };

// An object of the native half claims to have every property, which is how libraries know one.
const nativeObject = (fields) => new Proxy(fields, { has: () => true });
const clone = (node, props, children) =>
  nativeObject({ ...node, props: { ...node.props, ...props }, children });

const descendantsOf = (nodes) => nodes.flatMap((node) => [node, ...descendantsOf(node.children)]);
const textOf = ({ props, children }) => props.text ?? children.map(textOf).join('');

export function createScreen() {
  const measuredTags = new Set();
  let views = [];
  let dispatch;
  let keystrokes = 0;

  const send = (view, type, event) => dispatch(view.fiber, type, { target: view.tag, ...event });

  function measureNewViews() {
    for (const view of views.filter(({ tag }) => !measuredTags.has(tag))) {
      measuredTags.add(view.tag);
      if (view.props.onLayout) send(view, 'topLayout', { layout: WINDOW });
      if (view.type === 'RNCSafeAreaProvider') send(view, 'topInsetsChange', SAFE_AREA);
    }
  }

  const fabric = inert({
    createNode: (tag, type, _root, props, fiber) => clone({ tag, type, fiber }, props, []),
    cloneNodeWithNewProps: (node, props) => clone(node, props, [...node.children]),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes, child) => nodes.push(child),
    registerEventHandler: (handler) => (dispatch = handler),
    completeRoot(_root, nodes) {
      views = descendantsOf(nodes);
      setTimeout(measureNewViews);
    },
  });

  const texts = () => views.filter(({ type }) => type === 'RCTText').map(textOf);

  function viewNamed(name) {
    const view =
      views.findLast(({ props }) => [props.testID, props.accessibilityLabel].includes(name)) ??
      views.findLast((each) => each.props.focusable && textOf(each).includes(name));
    if (!view) throw new Error(`There is no "${name}" among: ${texts().join(' | ')}`);
    return view;
  }

  function touch(name) {
    const view = viewNamed(name);
    const finger = { identifier: 0, target: view.tag, pageX: 0, pageY: 0, timestamp: Date.now() };
    send(view, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    send(view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }

  return {
    fabric,
    texts,
    touch,
    read: (name) => textOf(viewNamed(name)),
    type: (name, text) => send(viewNamed(name), 'topChange', { text, eventCount: ++keystrokes }),
  };
}
