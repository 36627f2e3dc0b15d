import packageManifest from '../../package.json';

export const APP_NAME = 'World City Guide';
export const APP_VERSION = packageManifest.version;
export const LINK_PREFIX = 'worldcityguide://';
