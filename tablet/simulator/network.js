import { AxiosError, getAdapter } from 'axios';
import { http } from '../services/api/http.js';
import { createStore } from '../services/store.js';

/** Puts a switch on the tablet's Wi-Fi. Requests and sockets fail while it is off, open or new. */
export function installNetworkSwitch() {
  const store = createStore({ isOnline: true });
  const isOnline = () => store.getState().isOnline;
  const sockets = new Set();

  function requireNetwork() {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const send = getAdapter(http.defaults.adapter);
  http.defaults.adapter = async (call) => {
    requireNetwork();
    return send(call).finally(requireNetwork);
  };

  window.WebSocket = class extends window.WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      sockets.add(this);
      this.addEventListener('close', () => sockets.delete(this));
      if (!isOnline()) this.close();
    }
  };

  // expo-network's web build reads this flag when the two events fire.
  Object.defineProperty(navigator, 'onLine', { get: isOnline });

  function setNetwork(on) {
    store.setState({ isOnline: on });
    if (!on) sockets.forEach((socket) => socket.close());
    window.dispatchEvent(new Event(on ? 'online' : 'offline'));
  }

  return { getState: store.getState, subscribe: store.subscribe, setNetwork };
}
