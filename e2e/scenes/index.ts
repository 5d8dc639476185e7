import { backupScenes } from './backup';
import { dashboardScenes } from './dashboard';
import { editorScenes } from './editor';
import { exportsScenes } from './exports';
import { mediaScenes } from './media';
import { propertiesScenes } from './properties';
import { recordsScenes } from './records';
import { reportsScenes } from './reports';
import { settingsScenes } from './settings';

export const SCENES = [
  ...backupScenes,
  ...dashboardScenes,
  ...editorScenes,
  ...exportsScenes,
  ...mediaScenes,
  ...propertiesScenes,
  ...recordsScenes,
  ...reportsScenes,
  ...settingsScenes,
];
