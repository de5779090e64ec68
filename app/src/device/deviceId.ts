import { getUniqueId } from 'react-native-device-info';

export const deviceId = (): Promise<string> => getUniqueId();
