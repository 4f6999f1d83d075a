export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
}
