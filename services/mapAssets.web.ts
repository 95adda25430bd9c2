import { glyphTemplate, type MapAssetUrls } from './mapAssetsLayout';
import { SERVER_ADDRESS } from './serverAddress';

export type { MapAssetUrls };

export async function loadMapAssets(): Promise<MapAssetUrls> {
  const folder = `${SERVER_ADDRESS}/map`;
  return {
    land: `${folder}/land.geojson`,
    lakes: `${folder}/lakes.geojson`,
    borders: `${folder}/borders.geojson`,
    towns: `${folder}/towns.geojson`,
    glyphs: glyphTemplate(`${folder}/glyphs`),
  };
}
