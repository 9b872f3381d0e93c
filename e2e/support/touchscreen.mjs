/** Gives `touch(type, ...points)`: raw touch events, for fingers that rest, move or overlap. */
export default async function touchscreenOf(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}
