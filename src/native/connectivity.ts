import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the present state soon after the call, then every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// Left on, the reachability test polls a third party's address.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  // An unknown state counts as online, so that it never blocks an edit.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
