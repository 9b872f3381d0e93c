/**
 * Components that a launch leaves out. They are loaded straight after it, before they are tapped.
 */

import { lazy, Suspense, useState } from 'react';
import createPacer from '../utils/createPacer';

const loaders = [];

export class NotLoaded extends Error {}

/** `importModule` gives a promise of a module whose default export is the component. */
export default function deferred(importModule) {
  const importOrSayWhy = () =>
    importModule().catch((cause) => {
      throw new NotLoaded(cause.message, { cause });
    });
  // `lazy` alone would draw nothing for a moment even if the module had arrived.
  const loaded = { Component: lazy(importOrSayWhy) };
  loaders.push(async () => {
    loaded.Component = (await importModule()).default;
  });

  return function Deferred(props) {
    const [{ Component }] = useState(() => ({ ...loaded }));
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

/** A module that fails to arrive is left to `lazy`, which throws `NotLoaded` when it is opened. */
export async function loadDeferred() {
  const pause = createPacer();
  while (loaders.length > 0) {
    await loaders
      .shift()()
      .catch(() => {});
    await pause();
  }
}
