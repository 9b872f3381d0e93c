/** A Map of key to text. A key that the device failed to read is left out. */
export async function readKeys(device, keys) {
  try {
    return new Map(await device.multiGet(keys));
  } catch {
    // One unreadable key fails a whole multiGet.
    const texts = new Map();
    for (const key of keys) {
      await device.getItem(key).then(
        (text) => texts.set(key, text),
        () => {},
      );
    }
    return texts;
  }
}
