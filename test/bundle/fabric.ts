export type NativeView = {
  tag: number
  type: string
  props: Record<string, unknown>
  children: NativeView[]
  instanceHandle: object
}

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 }
const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 }
/** There is no layout engine. One line of text at 100% size is 20 points high. */
const VIEW_LAYOUT = { ...WINDOW_FRAME, height: 20 }

function cloneView(view: NativeView, props = {}, children: NativeView[] = []): NativeView {
  return { ...view, props: { ...view.props, ...props }, children: [...children] }
}

export function flattenViews(views: NativeView[]): NativeView[] {
  return views.flatMap((view) => [view, ...flattenViews(view.children)])
}

/** A fake `nativeFabricUIManager` that stores the view tree committed by React Native's renderer. */
export function createFabric() {
  let rootViews: NativeView[] = []
  let eventHandler: (instanceHandle: object, type: string, payload: object) => void
  const mountedTags = new Set<number>()

  function dispatchEvent(view: NativeView, type: string, payload = {}) {
    eventHandler(view.instanceHandle, type, { target: view.tag, ...payload })
  }

  function dispatchMountEvents() {
    for (const view of flattenViews(rootViews).filter(({ tag }) => !mountedTags.has(tag))) {
      mountedTags.add(view.tag)
      if (view.props.onLayout) dispatchEvent(view, 'topLayout', { layout: VIEW_LAYOUT })
      if (view.type === 'RNCSafeAreaProvider') {
        dispatchEvent(view, 'topInsetsChange', { frame: WINDOW_FRAME, insets: SAFE_AREA_INSETS })
      }
    }
  }

  const uiManager = {
    createNode: (tag, type, _rootTag, props, instanceHandle) =>
      cloneView({ tag, type, props, instanceHandle, children: [] }),
    cloneNodeWithNewChildren: (view) => cloneView(view),
    cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, props),
    cloneNodeWithNewProps: (view, props) => cloneView(view, props, view.children),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot(_rootTag, childSet) {
      rootViews = childSet
      setImmediate(dispatchMountEvents)
    },
    registerEventHandler: (handler) => (eventHandler = handler),
    dispatchCommand() {},
    measure() {},
    measureInWindow() {},
    measureLayout() {},
    setNativeProps() {},
  }

  return { uiManager, dispatchEvent, getRootViews: () => rootViews }
}
