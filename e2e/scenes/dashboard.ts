import type { Scene } from '../scene';

export const dashboardScenes: Scene[] = [];
