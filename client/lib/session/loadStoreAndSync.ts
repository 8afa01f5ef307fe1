import * as storeAndSync from './storeAndSync';

export const loadStoreAndSync = async () => storeAndSync;
