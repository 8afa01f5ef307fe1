// react-native-web's RefreshControl takes no pull.
export const pullToSync = undefined;
