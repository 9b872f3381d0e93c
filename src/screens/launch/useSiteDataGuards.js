/** Only a browser's storage needs guarding: see the web twin. */
export default function useSiteDataGuards() {}
