export { createAuthenticator, idleLimit } from './authenticator.ts';
export { hashPassword } from './passwords.ts';
export { removeSecondFactor } from './second-factor.ts';
export { endEverySession, endSessions, setPassword } from './sessions.ts';
