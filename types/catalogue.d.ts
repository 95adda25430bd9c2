declare module 'vt-pbf' {
  interface TileFeature {
    type: number;
    geometry: number[][];
    tags: object;
  }

  const vtPbf: {
    fromGeojsonVt(
      layers: Record<string, { features: TileFeature[] }>,
      options: { version: number; extent: number },
    ): Uint8Array;
  };
  export default vtPbf;
}
