html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--water);
  font-family: system-ui, sans-serif;
}

/* A tile is a mask, so that one set of images serves both themes. */
.land {
  background: var(--land);
  -webkit-mask-size: 100% 100%;
}

.city {
  color: var(--label);
  font-size: 11px;
  line-height: 12px;
  white-space: nowrap;
}

.city::before {
  content: '';
  display: inline-block;
  width: 4px;
  height: 4px;
  margin: 0 4px 2px 0;
  border-radius: 2px;
  background: var(--label);
}

.pin svg {
  fill: var(--pin);
  stroke: var(--water);
  stroke-width: 1.5;
}

#map .leaflet-bar {
  border: 1px solid var(--label);
  border-radius: 22px;
  overflow: hidden;
  box-shadow: none;
}

#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border: 0;
  background: var(--land);
  color: var(--label);
  font:
    22px/42px system-ui,
    sans-serif;
}

#map .leaflet-control-attribution {
  padding: 0 16px 0 8px;
  border-top-left-radius: 8px;
  background: var(--land);
  color: var(--label);
  font-size: 9px;
}
