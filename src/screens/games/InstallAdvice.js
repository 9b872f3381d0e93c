/** A phone's app is installed already: see the web twin. */
export default function InstallAdvice() {
  return null;
}
