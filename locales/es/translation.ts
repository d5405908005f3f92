import accountStrings from './account.json';
import authStrings from './auth.json';
import backupStrings from './backup.json';
import commonStrings from './common.json';
import configurationStrings from './configuration.json';
import coursesStrings from './courses.json';
import exportsStrings from './exports.json';
import historyStrings from './history.json';
import homeStrings from './home.json';
import meterStrings from './meter.json';
import openWaterStrings from './openWater.json';
import programsStrings from './programs.json';
import settingsStrings from './settings.json';
import statisticsStrings from './statistics.json';
import syncStrings from './sync.json';
import workoutStrings from './workout.json';

export default {
  account: accountStrings,
  auth: authStrings,
  backup: backupStrings,
  common: commonStrings,
  configuration: configurationStrings,
  courses: coursesStrings,
  exports: exportsStrings,
  history: historyStrings,
  home: homeStrings,
  meter: meterStrings,
  openWater: openWaterStrings,
  programs: programsStrings,
  settings: settingsStrings,
  statistics: statisticsStrings,
  sync: syncStrings,
  workout: workoutStrings,
};
