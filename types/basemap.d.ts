declare module '*.geojson' {
  const asset: number;
  export default asset;
}

declare module '*.pbf' {
  const asset: number;
  export default asset;
}

declare module 'fontnik' {
  export function range(
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

declare module 'lineclip' {
  export function clipPolygon(ring: [number, number][], box: [number, number, number, number]): [number, number][];
}
