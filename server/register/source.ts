import path from 'node:path';

export interface RegisterSource {
  kind: 'file' | 'url';
  /** An absolute path or a full URL. The catalogue remembers a source by it. */
  location: string;
}

function areaFile(text: string): string | undefined {
  const name = text.normalize('NFC').toLowerCase().replace(/\s+/g, '_');
  if (name === 'sverige') return 'lämningar_sverige.gpkg';
  const [, area, level] = name.match(/^([\p{L}_-]+)_(län|kommun)$/u) ?? [];
  if (!area) return undefined;
  return `${level === 'län' ? 'lan' : 'kommun'}/lämningar_${level}_${area}.gpkg`;
}

/** Reads a path, a URL or an area name. npm runs scripts in the package root, and INIT_CWD is where the user stood. */
export function resolveSource(given: string, baseUrl: string): RegisterSource {
  const text = given.trim();
  if (/^https?:\/\//i.test(text)) return { kind: 'url', location: URL.canParse(text) ? new URL(text).href : text };
  const file = areaFile(text);
  if (file) return { kind: 'url', location: new URL(file, baseUrl.replace(/\/?$/, '/')).href };
  return { kind: 'file', location: path.resolve(process.env.INIT_CWD ?? '.', text) };
}
