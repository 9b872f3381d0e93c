/** From Live Game, bids 1 for seat 0 while storage is full. Gives a function that frees storage. */
export default async function makeUnsavedBid(me) {
  await me.press('Enter Bids');
  const setItem = await me.page.evaluateHandle(() => Storage.prototype.setItem);
  await me.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await me.tap('plus-0');
  await me.sees('Not saved');
  return () =>
    setItem.evaluate((original) => {
      Storage.prototype.setItem = original;
    });
}
