import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as ImagePicker from 'expo-image-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { asyncStorageFlags } from '../../src/services/async-storage-flags';
import { expoKeyStore } from '../../src/services/expo-key-store';
import { expoPhotoPicker } from '../../src/services/expo-photo-picker';
import { expoSharing } from '../../src/services/expo-sharing';
import { createNetInfoConnectivity } from '../../src/services/net-info-connectivity';

jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

describe('connectivity', () => {
  it('disables the reachability test', () => {
    createNetInfoConnectivity();
    const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const connectivity = createNetInfoConnectivity();
    const [[emitState]] = jest.mocked(NetInfo.addEventListener).mock.calls;
    emitState({ isConnected, isInternetReachable: false });
    expect(connectivity.isOnline()).toBe(expected);
  });
});

describe('flags', () => {
  it('persist', async () => {
    await asyncStorageFlags.setFlag('name');
    expect(await asyncStorageFlags.hasFlag('name')).toBe(true);
  });

  it('are cleared without affecting other keys', async () => {
    await AsyncStorage.setItem('other', 'value');
    await asyncStorageFlags.setFlag('name');
    await asyncStorageFlags.clearFlags();
    expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
  });
});

describe('the photo picker', () => {
  const picker = jest.mocked(ImagePicker);

  it('reports a denied camera', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('returns the camera image', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    picker.launchCameraAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: 'file:///image.jpg' }],
    });
    expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({
      status: 'picked',
      uri: 'file:///image.jpg',
    });
  });

  it('reports a cancelled library selection', async () => {
    picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await expoPhotoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });
});

it('stores the sync key for this device only', async () => {
  await expoKeyStore.saveSyncKey('key');
  expect(setItemAsync).toHaveBeenCalledWith('sync-key', 'key', {
    keychainAccessible: 'this-device-only',
  });
});

it('shares an export as a ZIP file', async () => {
  await expoSharing.shareZipFile('file:///export.zip');
  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', { mimeType: 'application/zip' });
});
