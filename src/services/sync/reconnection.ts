import { addNetworkStateListener } from 'expo-network';

/**
 * Calls back when the phone gets a working network, or another kind of one. Android also reports
 * each change of signal strength, which in a moving car is every few seconds.
 */
export function onReconnection(listener: () => void): void {
  let before: string | null = null;
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // A server at home can be reached on a network without internet, so that counts as a kind too.
    const network = isConnected ? `${type} ${isInternetReachable}` : null;
    if (network !== null && network !== before) listener();
    before = network;
  });
}
