/**
 * The time that screens go by. A render must not read the clock: React Compiler would cache it.
 */
export default function clockSlice(set) {
  return { now: Date.now(), refreshClock: () => set({ now: Date.now() }) };
}
