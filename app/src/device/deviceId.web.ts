export { installationId as deviceId } from './installationId';
