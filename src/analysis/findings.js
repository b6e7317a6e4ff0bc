import { moveToFront } from './ordering';

export function hasFinding(findings, process) {
  return findings.some((finding) => finding.process === process);
}

export function hasFirmFinding(findings, process) {
  return findings.some((finding) => finding.process === process && !finding.possible);
}

/** Returns one finding per process, firm if any step found it firmly. Firm findings come first, in step order. */
export function mergeFindings(findings) {
  const processes = new Set(findings.map((finding) => finding.process));
  const merged = [...processes].map((process) => ({ process, possible: !hasFirmFinding(findings, process) }));
  return moveToFront(merged, (finding) => !finding.possible);
}
