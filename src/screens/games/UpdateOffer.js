/** A phone's store updates the app: see the web twin. */
export default function UpdateOffer() {
  return null;
}
