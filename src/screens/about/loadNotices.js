// eslint-disable-next-line global-require -- only About needs them
export default async () => require('./notices.json');
