import { Share } from 'react-native';

/** Resolves 'shared' or 'dismissed'. Android does not tell, and always answers 'shared'. */
export async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
