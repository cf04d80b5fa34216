import backup from './backup.json';
import canvas from './canvas.json';
import chartTools from './chartTools.json';
import common from './common.json';
import editor from './editor.json';
import help from './help.json';
import library from './library.json';
import settings from './settings.json';
import sharing from './sharing.json';
import storage from './storage.json';
import tracker from './tracker.json';
import weaving from './weaving.json';
import woven from './woven.json';

export const englishTranslation = {
  backup,
  canvas,
  chartTools,
  common,
  editor,
  help,
  library,
  settings,
  sharing,
  storage,
  tracker,
  weaving,
  woven,
};
