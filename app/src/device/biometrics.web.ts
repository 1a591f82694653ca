import type * as Phone from './biometrics.ts';

export const biometricSupport: typeof Phone.biometricSupport = async () => 'unsupported';

export const checkBiometrics: typeof Phone.checkBiometrics = async () => 'unavailable';
