import { parseServerAddress } from '../services/serverAddress';

const setting: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

/** The company's address, where the build sets a valid one. Otherwise the app asks for it. */
export const fixedServer: string | null = parseServerAddress(setting ?? '', __DEV__).server ?? null;
