import NetInfo from "@react-native-community/netinfo";

// Reachability would poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
