import type { ParseKeys } from 'i18next';
import { create } from 'zustand';

export interface Notice {
  key: ParseKeys;
  values?: Record<string, string | number>;
  tone: 'info' | 'problem';
}

export const useNotices = create<{ queue: Notice[] }>(() => ({ queue: [] }));

/** Shows a short message over the screen. Several wait their turn. */
export function notify(key: Notice['key'], { values, tone = 'info' }: Partial<Omit<Notice, 'key'>> = {}) {
  const notice = { key, values, tone };
  useNotices.setState(({ queue }) =>
    queue.some((waiting) => JSON.stringify(waiting) === JSON.stringify(notice)) ? {} : { queue: [...queue, notice] },
  );
}

export const dismissNotice = () => useNotices.setState(({ queue }) => ({ queue: queue.slice(1) }));
