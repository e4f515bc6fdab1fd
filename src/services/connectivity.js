import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  async isOffline() {
    const { isConnected } = await NetInfo.fetch();
    // `isConnected` is null while the state is unknown.
    return isConnected === false;
  },
};
