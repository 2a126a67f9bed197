import { parseApiBaseUrl } from '@/lib/device/parse-api-base-url';

export const API_BASE_URL = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: false });
