import NetInfo from '@react-native-community/netinfo';

// The default reachability probe calls a third-party host; failed requests tell the app as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
