import { open } from 'node:fs/promises';
import { throttled, type Report } from './progress';

const STALL_MS = 60_000;
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

/** Streams the URL into the file. */
export async function download(url: string, file: string, report: Report, signal: AbortSignal): Promise<void> {
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error('nothing arrived for a minute')), STALL_MS);
  const progress = throttled(report);
  const output = await open(file, 'w');
  try {
    const reply = await fetch(url, { signal: AbortSignal.any([signal, stall.signal]) });
    if (reply.status === 404) throw new Error('no such file (404), so check the spelling of the area or address');
    if (!reply.ok || !reply.body) throw new Error(`the server answered ${reply.status}`);
    const size = Number(reply.headers.get('content-length'));
    const reader = reply.body.getReader();
    let received = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      await output.appendFile(chunk.value);
      timer.refresh();
      received += chunk.value.length;
      progress(`Downloaded ${megabytes(received)}${size ? ` of ${megabytes(size)}` : ''}`);
    }
  } catch (error) {
    const { cause, message } = error as Error;
    throw new Error(`the download failed: ${(cause instanceof Error && cause.message) || message}`);
  } finally {
    clearTimeout(timer);
    await output.close();
  }
}
