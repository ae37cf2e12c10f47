import { Share } from 'react-native';

export async function openShareSheet(url: string): Promise<void> {
  await Share.share({ url });
}
