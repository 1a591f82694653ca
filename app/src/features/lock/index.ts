export { enableBiometrics, lockIfEnabled, offerBiometrics } from './biometric-unlock.ts';
export { LockGate } from './LockGate.tsx';
