import type { Scene } from '../scene';

export const mediaScenes: Scene[] = [];
