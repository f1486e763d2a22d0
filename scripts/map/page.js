// Runs inside the web view. Its messages are typed in src/map/mapMessages.ts.
/* global L, MAP_DATA */

const PIN_ZOOM = 6;
const PIN_SVG =
  '<svg width="44" height="44" viewBox="-8 -5 44 44"><path fill-rule="evenodd" d="M14 38C14 38 1 23 1 14a13 13 0 0 1 26 0c0 9-13 24-13 24Zm0-19a5 5 0 1 0 0-10 5 5 0 0 0 0 10Z"/></svg>';

const map = L.map('map', {
  center: [30, 60],
  zoom: 2,
  minZoom: 1,
  maxZoom: MAP_DATA.maxMapZoom,
  maxBounds: [
    [-75, -190],
    [84, 190],
  ],
  attributionControl: false,
});
L.control
  .attribution({ prefix: false })
  .addAttribution('Leaflet · Natural Earth · GeoNames')
  .addTo(map);

const LandLayer = L.GridLayer.extend({
  createTile({ x, y, z }) {
    const tile = document.createElement('div');
    const mask = MAP_DATA.tiles[`${z}/${x}/${y}`];
    if (mask) {
      tile.className = 'land';
      tile.style.webkitMaskImage = `url(data:image/webp;base64,${mask})`;
    }
    return tile;
  },
});
new LandLayer({ maxNativeZoom: MAP_DATA.maxTileZoom }).addTo(map);

const cityLayer = L.layerGroup().addTo(map);

function drawCities() {
  const bounds = map.getBounds().pad(0.3);
  cityLayer.clearLayers();
  for (const [name, lat, lon, minZoom] of MAP_DATA.cities) {
    if (minZoom > map.getZoom() || !bounds.contains([lat, lon])) continue;
    const html = Object.assign(document.createElement('span'), { textContent: name });
    const icon = L.divIcon({ className: 'city', html, iconSize: null, iconAnchor: [2, 6] });
    L.marker([lat, lon], { icon, interactive: false, keyboard: false }).addTo(cityLayer);
  }
}

const pin = L.marker([0, 0], {
  icon: L.divIcon({ className: 'pin', html: PIN_SVG, iconSize: [44, 44], iconAnchor: [22, 43] }),
  draggable: true,
  keyboard: false,
  zIndexOffset: 1000,
});

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportPin() {
  const { lat, lng } = pin.getLatLng().wrap();
  sendMessage({ type: 'pin.moved', lat, lon: lng });
}

function setPin({ lat, lon }) {
  const isFirstPin = !map.hasLayer(pin);
  pin.setLatLng([lat, lon]).addTo(map);
  if (isFirstPin || !map.getBounds().contains([lat, lon])) {
    map.setView([lat, lon], Math.max(map.getZoom(), PIN_ZOOM), { animate: false });
  }
}

function setColors({ colors }) {
  for (const [name, value] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}

function handleMessage({ data }) {
  const message = JSON.parse(data);
  if (message.type === 'pin.set') setPin(message);
  if (message.type === 'colors.set') setColors(message);
}

map.on('moveend', drawCities);
map.on('click', ({ latlng }) => {
  pin.setLatLng(latlng).addTo(map);
  reportPin();
});
pin.on('dragend', reportPin);
// iOS dispatches on window and Android on document; the capture phase sees both.
window.addEventListener('message', handleMessage, true);
sendMessage({ type: 'ready' });
