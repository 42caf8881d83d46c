import { buildExpoConfig } from './config/buildExpoConfig.js';
import { readReleaseSettings } from './config/readReleaseSettings.js';

export default () => buildExpoConfig(readReleaseSettings(process.env));
