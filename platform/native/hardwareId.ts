import { retry } from 'es-toolkit';
import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';

export async function getHardwareId(): Promise<string> {
  if (Platform.OS === 'android') return getAndroidId();
  // iOS returns null between a restart and the first unlock.
  return retry(getVendorId, { retries: 5, delay: 500 });
}

async function getVendorId(): Promise<string> {
  const vendorId = await getIosIdForVendorAsync();
  if (vendorId === null) throw new Error('getIosIdForVendorAsync returned null');
  return vendorId.toLowerCase();
}
