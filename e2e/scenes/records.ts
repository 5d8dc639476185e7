import type { Scene } from '../scene';

export const recordsScenes: Scene[] = [];
