import { accountScenes } from './account-scenes';
import { recordScenes } from './record-scenes';
import { workdayScenes } from './workday-scenes';

export const SCENES = { ...workdayScenes, ...recordScenes, ...accountScenes };
