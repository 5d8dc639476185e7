import type { Scene } from '../scene';

export const editorScenes: Scene[] = [];
