/**
 * What a person can see of the view tree: the modal on top, or else the screen in front.
 */

const isHidden = ({ props }) => props.display === 'none' || props.activityState === 0;

const shownChildren = ({ type, children }) =>
  (type === 'RNSScreenStack' ? children.slice(-1) : children).filter((child) => !isHidden(child));

/** A view and everything shown inside it, each marked with whether a touch can reach it. */
export function viewsIn(view, isReached = true) {
  const pointerEvents = view.props.pointerEvents ?? 'auto';
  const reachesChildren = isReached && ['auto', 'box-none'].includes(pointerEvents);
  return [
    { ...view, isTouchable: isReached && pointerEvents !== 'none' },
    ...shownChildren(view).flatMap((child) => viewsIn(child, reachesChildren)),
  ];
}

export const topModal = (tree) => viewsIn(tree).findLast(({ type }) => type === 'RCTModalHostView');

export const visibleViews = (tree) => viewsIn(topModal(tree) ?? tree);

export function textOf(view) {
  if (view.type === 'RCTRawText' || /TextInput/.test(view.type)) return view.props.text ?? '';
  const separator = /^RCT(Virtual)?Text$/.test(view.type) ? '' : '\n';
  return shownChildren(view).map(textOf).filter(Boolean).join(separator);
}

/** The views with this testID or, if there are none, this accessibility label. */
export function viewsNamed(tree, name) {
  const views = visibleViews(tree);
  const byId = views.filter(({ props }) => props.testID === name);
  return byId.length > 0 ? byId : views.filter(({ props }) => props.accessibilityLabel === name);
}
