// Writes the pin picker as one HTML string that makes no network request.
import { readFileSync, writeFileSync } from 'node:fs';
import { MAX_MAP_ZOOM, selectCityLabels } from './cities';
import { MAX_TILE_ZOOM, renderTiles } from './tiles';

const OUTPUT_FILE = 'src/map/mapHtml.generated.ts';

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Hermes stores a string with any non-ASCII character as UTF-16, which would double its size. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function generateMap(): Promise<void> {
  const mapData = {
    maxTileZoom: MAX_TILE_ZOOM,
    maxMapZoom: MAX_MAP_ZOOM,
    tiles: await renderTiles(),
    cities: selectCityLabels(),
  };
  const script = [
    readText('node_modules/leaflet/dist/leaflet.js').replace(/\/\/# sourceMappingURL=.*/, ''),
    `const MAP_DATA = ${JSON.stringify(mapData)};`,
    readText('scripts/map/page.js'),
  ].join('\n');
  const html = `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'">
<style>${readText('node_modules/leaflet/dist/leaflet.css')}${readText('scripts/map/page.css')}</style>
</head><body><div id="map"></div><script>${escapeNonAscii(script)}</script></body></html>`;
  writeFileSync(OUTPUT_FILE, `export const mapHtml: string = ${JSON.stringify(html)};\n`);
}

void generateMap();
