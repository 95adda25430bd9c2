import Constants from 'expo-constants';

const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** EXPO_PUBLIC_API_URL, or in a development build the machine that runs Metro. */
export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:8080`).replace(/\/+$/, '');
