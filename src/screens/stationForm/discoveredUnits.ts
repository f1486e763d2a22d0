interface NamedUnit {
  key: string;
  name: string;
}

/** The unit names by what a gateway replacement does to them. Units are matched by key. */
export function compareUnits(currentUnits: NamedUnit[], discoveredUnits: NamedUnit[]) {
  const includesKey = (units: NamedUnit[], key: string) => units.some(unit => unit.key === key);
  const listNames = (units: NamedUnit[]) => units.map(unit => unit.name);
  return {
    kept: listNames(currentUnits.filter(({ key }) => includesKey(discoveredUnits, key))),
    added: listNames(discoveredUnits.filter(({ key }) => !includesKey(currentUnits, key))),
    removed: listNames(currentUnits.filter(({ key }) => !includesKey(discoveredUnits, key))),
  };
}

/** Rounded to watts, because the sum prefills a text field. */
export function sumRatedKw(units: { ratedKw: number }[]): number {
  return Math.round(units.reduce((totalKw, unit) => totalKw + unit.ratedKw, 0) * 1000) / 1000;
}
