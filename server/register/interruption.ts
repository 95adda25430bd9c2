/** Aborts when the process is told to stop or loses its parent, so that an import can clear up after itself. */
export function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.once(event, () => controller.abort(new Error('it was interrupted')));
  }
  return controller.signal;
}
