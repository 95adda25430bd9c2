import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { notify } from './notices';

interface StoredFormat<Shape extends z.ZodRawShape> {
  name: string;
  schema: z.ZodObject<Shape>;
  initial: z.infer<z.ZodObject<Shape>>;
  /** Step n turns version n + 1 into n + 2, so the format's version is one more than their number. */
  migrations?: ((stored: unknown) => unknown)[];
}

const restoring: Promise<void>[] = [];

/** Resolves once every store made so far holds what was saved. */
export const storesRestored = () => Promise.all(restoring);

const storage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() => notify('common.storageFailed', { tone: 'problem' })),
}));

/** A small store that survives a restart. A stored field that cannot be read falls back alone. */
export function createPersistedStore<Shape extends z.ZodRawShape>(format: StoredFormat<Shape>) {
  const { name, schema, initial, migrations = [] } = format;
  let restored = () => {};
  restoring.push(new Promise((resolve) => (restored = resolve)));

  function readableFields(stored: unknown) {
    const fields = Object.entries(stored ?? {}).map(
      ([key, value]) => schema.partial().safeParse({ [key]: value }).data,
    );
    return Object.assign({}, ...fields);
  }

  return create<typeof initial>()(
    persist(() => initial, {
      name,
      storage,
      version: migrations.length + 1,
      migrate: (stored, version) => migrations.slice(version - 1).reduce((state, step) => step(state), stored),
      merge: (stored, current) => ({ ...current, ...readableFields(stored) }),
      onRehydrateStorage: () => () => restored(),
    }),
  );
}
