import { launch, press, tap, textOf } from '../support/phone';

test('About gives the native libraries’ notices in their own words', async () => {
  await launch();
  await tap('tab-history');
  await tap('history-menu');
  await press('About');
  for (const [name, words] of [
    ['ZIPFoundation', 'Copyright (c) 2017-2024 Thomas Zoechling'],
    ['JSR 305 annotations', 'Neither the name of the JSR305 expert group'],
    ['dtoa, in Hermes', 'Copyright (c) 1991, 2000, 2001 by Lucent Technologies.'],
    ['llvh, in Hermes', 'LLVM Exceptions to the Apache 2.0 License'],
    ['libjpeg-turbo, in Fresco', 'based in part on the work of the Independent JPEG Group'],
  ]) {
    await tap(`notice-${name}`);
    expect(textOf('notice-text')).toContain(words);
    await press('Close');
  }
});
