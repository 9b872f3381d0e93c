/** Only a browser can reload under long work: see the web twin. */
export default function StoppedWorkDialog() {
  return null;
}
