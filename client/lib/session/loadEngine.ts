import * as engine from './engine';

export const loadEngine = async () => engine;
