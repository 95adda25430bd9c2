export type Report = (line: string) => void;

const INTERVAL_MS = 2000;

/** Passes on at most one line every two seconds. */
export function throttled(report: Report): Report {
  let last = Date.now();
  return (line) => {
    if (Date.now() - last < INTERVAL_MS) return;
    last = Date.now();
    report(line);
  };
}

export const formatCount = (count: number) => count.toLocaleString('en');
