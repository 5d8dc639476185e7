import type { Scene } from '../scene';

export const reportsScenes: Scene[] = [];
