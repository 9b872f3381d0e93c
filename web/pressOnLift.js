/**
 * A phone presses a button as the finger lifts. A browser first acts out a mouse, which takes a
 * frame, and drops taps that overlap. This makes it do as the phone does.
 */

const restingOn = new WeakSet();

// With no mouse acted out, a browser would draw focus rings as if for a keyboard.
const markTouch = (isTouch) => document.body.toggleAttribute('data-touch', isTouch);

document.addEventListener('keydown', () => markTouch(false), true);
document.addEventListener('touchstart', ({ target }) => {
  restingOn.add(target);
  markTouch(true);
});
document.addEventListener('touchmove', ({ target }) => restingOn.delete(target));
document.addEventListener('touchend', (event) => {
  const button = event.target.closest('button, [role=checkbox], [role=radio], [role=tab]');
  // A touch that only stops a scroll cannot be cancelled.
  if (!button || !event.cancelable || !restingOn.has(event.target)) return;
  event.preventDefault();
  const [{ clientX, clientY }] = event.changedTouches;
  button.dispatchEvent(
    new MouseEvent('click', { bubbles: true, cancelable: true, clientX, clientY }),
  );
});
