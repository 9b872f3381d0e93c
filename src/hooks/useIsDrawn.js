import { useEffect, useState } from 'react';

/** False until the component's first frame is on the screen. */
export default function useIsDrawn() {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    // A frame's callbacks run before it is painted, and the timer after.
    const frame = global.requestAnimationFrame(() => setTimeout(() => setIsDrawn(true)));
    return () => global.cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
