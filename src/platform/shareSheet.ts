import Share from 'react-native-share';

/** React Native's own Share sends only text on Android. */
export async function openShareSheet(url: string): Promise<void> {
  await Share.open({ url, type: 'application/json', failOnCancel: false });
}
