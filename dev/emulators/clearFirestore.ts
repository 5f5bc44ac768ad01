import { getPort, readEmulatorAddress } from './address';

export async function clearFirestore(): Promise<void> {
  const address = readEmulatorAddress();
  const url = `http://${address.host}:${getPort(address, 'firestore')}/emulator/v1/projects/${address.projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Cannot clear Firestore: status=${response.status}`);
}
