import { fireEvent, screen } from '@testing-library/react-native';
import { launch, press, settle, tap, textOf } from '../support/phone';

test('About gives the native libraries’ notices in their own words', async () => {
  await launch();
  await tap('tab-history');
  await tap('history-menu');
  await press('About');
  // The list draws the rest of its rows once it knows that they are near.
  const list = screen.getByTestId('notices');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 6000 } } });
  fireEvent(list, 'contentSizeChange', 390, 6000);
  for (let batch = 0; batch < 4; batch += 1) await settle();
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
