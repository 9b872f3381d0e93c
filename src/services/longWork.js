/** Only a browser can reload under long work: see the web twin. */
export const guardLongWork = (title, work) => work();

export const noteLongWork = () => () => {};
