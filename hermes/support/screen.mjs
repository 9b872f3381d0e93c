/**
 * What a person can see of the view tree: the modal on top, or else the screen in front.
 */

import { isModal } from '../layout/layOut.mjs';

export const viewsIn = (view) => [view, ...view.children.flatMap(viewsIn)];

export const topModal = (tree) => viewsIn(tree).findLast(isModal);

export const visibleViews = (tree) => viewsIn(topModal(tree) ?? tree);

export function textOf(view) {
  if (view.type === 'RCTRawText' || /TextInput/.test(view.type)) return view.props.text ?? '';
  const separator = /^RCT(Virtual)?Text$/.test(view.type) ? '' : '\n';
  return view.children.map(textOf).filter(Boolean).join(separator);
}

/** The views with this testID or, if there are none, this accessibility label. */
export function viewsNamed(tree, name) {
  const views = visibleViews(tree);
  const byId = views.filter(({ props }) => props.testID === name);
  return byId.length > 0 ? byId : views.filter(({ props }) => props.accessibilityLabel === name);
}
