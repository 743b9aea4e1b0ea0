import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Flags } from './flags';

const KEY_PREFIX = 'flag:';

export const asyncStorageFlags: Flags = {
  hasFlag: async (name) => (await AsyncStorage.getItem(KEY_PREFIX + name)) !== null,
  setFlag: (name) => AsyncStorage.setItem(KEY_PREFIX + name, 'true'),
  async clearFlags() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  },
};
