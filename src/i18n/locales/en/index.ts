import authTexts from './auth.json';
import calibrationTexts from './calibration.json';
import commonTexts from './common.json';
import driveTexts from './drive.json';
import exportTexts from './export.json';
import fieldsTexts from './fields.json';
import historyTexts from './history.json';
import importTexts from './import.json';
import jobTexts from './job.json';
import machinesTexts from './machines.json';
import mapTexts from './map.json';
import offlineMapsTexts from './offlineMaps.json';
import pathsTexts from './paths.json';
import plannerTexts from './planner.json';
import settingsTexts from './settings.json';
import supportTexts from './support.json';
import syncTexts from './sync.json';
import terminalTexts from './terminal.json';

export const en = {
  auth: authTexts,
  calibration: calibrationTexts,
  common: commonTexts,
  drive: driveTexts,
  export: exportTexts,
  fields: fieldsTexts,
  history: historyTexts,
  import: importTexts,
  job: jobTexts,
  machines: machinesTexts,
  map: mapTexts,
  offlineMaps: offlineMapsTexts,
  paths: pathsTexts,
  planner: plannerTexts,
  settings: settingsTexts,
  support: supportTexts,
  sync: syncTexts,
  terminal: terminalTexts,
};
