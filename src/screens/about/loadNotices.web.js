// A file of its own, so that a launch does not wait for it.
export default async () => (await import('./notices.json')).default;
