import type { Scene } from '../scene';

export const exportsScenes: Scene[] = [];
