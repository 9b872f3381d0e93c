/** Only a browser's storage is small enough to fill with games: see the web twin. */
export default function LowRoomNotice() {
  return null;
}
