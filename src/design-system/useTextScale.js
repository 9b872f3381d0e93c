import { createContext, useContext } from 'react';

export const TextScaleContext = createContext(1);

/** How much larger the system's setting makes the text here. */
export default function useTextScale() {
  return useContext(TextScaleContext);
}
