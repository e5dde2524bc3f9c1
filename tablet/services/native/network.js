import { addNetworkStateListener } from 'expo-network';

/** Only a hint to try again: a network says nothing about the server, and the event can stick. */
export function onNetworkFound(listener) {
  addNetworkStateListener(({ isConnected }) => isConnected && listener());
}
