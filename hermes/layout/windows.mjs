/**
 * The windows that the app is laid out in. Each is edge to edge, under its platform's system bars.
 */

// Width and height, then each platform's insets: top, right, bottom and left.
const WINDOWS = {
  small: [360, 640, { android: [24, 0, 48, 0], ios: [20, 0, 0, 0] }],
  large: [393, 852, { android: [48, 0, 24, 0], ios: [59, 0, 34, 0] }],
  smallSideways: [640, 360, { android: [24, 48, 0, 0], ios: [0, 0, 0, 0] }],
  largeSideways: [852, 393, { android: [24, 0, 24, 48], ios: [0, 59, 21, 59] }],
  tablet: [1180, 820, { android: [24, 0, 48, 0], ios: [24, 0, 20, 0] }],
};

export const WINDOW_NAMES = Object.keys(WINDOWS);
export const PIXELS_A_POINT = 3;

export function windowOf(platform, name, fontScale = 1) {
  const [width, height, insets] = WINDOWS[name];
  const [top, right, bottom, left] = insets[platform];
  return {
    platform,
    name,
    width,
    height,
    fontScale,
    scale: PIXELS_A_POINT,
    insets: { top, right, bottom, left },
  };
}
