import type { Scene } from '../scene';

export const backupScenes: Scene[] = [];
