import { jest } from '@jest/globals';

// The actual module cannot be loaded, because jest-expo has no mock of its Android native modules.
export const AndroidImportance = { HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const GRANTED = { status: 'granted', canAskAgain: true };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const getPresentedNotificationsAsync = jest.fn(async () => []);
export const requestPermissionsAsync = jest.fn(async () => GRANTED);
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
