/** Returns the name of the theme colour for a margin, which is a Big. */
export function getMarginColor(margin) {
  return margin.lt(0) ? 'error' : 'primary';
}
