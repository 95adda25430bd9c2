import type Database from 'better-sqlite3';
import type { Place } from '@/domain/place';
import { searchWords } from './words';

const indexed = (...texts: (string | undefined)[]) => searchWords(texts.join(' ')).join(' ');

export function textWriter(db: Database.Database) {
  const insert = db.prepare('INSERT INTO words (rowid, name, other) VALUES (?, ?, ?)');
  return (row: number, { title, summary, en, registerId, register: facts }: Place): void => {
    const named = facts?.name && title === en.title;
    const kind = [title, en.title, summary, en.summary, facts?.typeName];
    const whereabouts = [facts?.parish, facts?.municipality, facts?.raaNumber, registerId];
    insert.run(row, named ? indexed(title) : '', indexed(...kind, facts?.name, ...whereabouts));
  };
}

/** Yields the rows that hold all of the `searchWords`, in ever wider sets: by own name first, and whole words first. */
export function textReader(db: Database.Database) {
  const select = db.prepare('SELECT rowid FROM words WHERE words MATCH ?').pluck();
  return function* (words: string[]): Generator<number[]> {
    for (const column of ['name', 'other']) {
      for (const ending of ['', '*']) {
        yield select.all(words.map((word) => `${column}:"${word}"${ending}`).join(' AND ')) as number[];
      }
    }
  };
}
