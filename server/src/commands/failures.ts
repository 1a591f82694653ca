/** What an operator can put right, by the code that Node or Postgres gives it. */
const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Another program is using this port. Stop it, or set "PORT".',
  EADDRNOTAVAIL: '"HOST" is not an address of this machine.',
  EACCES: 'This user may not use that folder or port. Check "DATA_DIR" and "PORT".',
  ENOTDIR: 'A folder was expected. Check "DATA_DIR".',
  EEXIST: 'A file is in the way. Check "DATA_DIR".',
  ECONNREFUSED: 'Nothing answers there. Check "DATABASE_URL" and "REDIS_URL".',
  ENOTFOUND: 'That host is unknown. Check "HOST", "DATABASE_URL" and "REDIS_URL".',
  EAI_AGAIN: 'That host could not be looked up. Check "HOST", "DATABASE_URL" and "REDIS_URL".',
  ERR_INVALID_URL: 'Check "DATABASE_URL" and "REDIS_URL"; special characters in a password must be percent-encoded.',
  '28P01': 'Check the password in "DATABASE_URL".',
  '28000': 'Check the user in "DATABASE_URL".',
  '3D000': 'Create that database, or check "DATABASE_URL".',
  '42501': 'The user in "DATABASE_URL" must own the database.',
};

/** A plain message for what the operator can put right, and the whole error for a fault of ours. */
export function explain(error: unknown): unknown {
  const { name, code = '', message } = error as NodeJS.ErrnoException;
  if (name === 'SettingError' || name === 'ApiError') return message;
  return ADVICE[code] ? `${message || code}\n${ADVICE[code]}` : error;
}
