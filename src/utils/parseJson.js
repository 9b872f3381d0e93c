/** Gives undefined for text that is not JSON. */
export default function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
