import { textOf } from './phone';

/** An element's text without its icons, which are letters of a font's private range. */
export default (testId) => textOf(testId).replace(/\p{Co}/gu, '');
