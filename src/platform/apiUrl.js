import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 4000;

/**
 * Returns the default server's API URL. Babel inlines FAIRJOT_API_URL, and metro.config.js refuses a
 * release bundle without it. A debug build defaults to the host that serves its bundle.
 */
export function getBuiltInApiUrl(configuredUrl = process.env.FAIRJOT_API_URL) {
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const metroHost = scriptURL.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1];
  if (!metroHost) {
    throw new Error(`FAIRJOT_API_URL is unset and Metro does not serve the bundle ${scriptURL}`);
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}/api/v1`;
}
