import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareLink(title: string, url: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
}
