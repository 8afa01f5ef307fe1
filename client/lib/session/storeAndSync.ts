// The store and sync, gathered so that the web app loads them as one chunk.
export { createStore } from '../store/createStore';
export { startSync } from '../sync/scheduler';
