import AsyncStorage from '@react-native-async-storage/async-storage';

export async function hasOfflineCopy(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).some((key) => key.startsWith('chairday.offline-copy/'));
}
