import { auditBooks } from '../features/audit/index.ts';
import { openExisting } from './data-folder.ts';

export async function audit(): Promise<void> {
  await using installation = await openExisting();
  const findings = await auditBooks(installation.ctx);
  for (const { check, subject, stored, recomputed } of findings) {
    console.log(`FAILED ${check}: ${subject} has ${stored}, and the rows give ${recomputed}`);
  }
  console.log(
    findings.length === 0 ? 'The books are in order.' : `Differences: ${findings.length}. Amounts are in kuruş.`,
  );
  if (findings.length > 0) process.exitCode = 1;
}
