const SOLAR_CONSTANT_MJ_PER_M2_MINUTE = 0.082;
const LATENT_HEAT_MJ_PER_KG = 2.45;

/** Daily radiation at the top of the atmosphere in MJ/m² (FAO-56, equations 21 to 25). */
function computeExtraterrestrialRadiation(latitudeDegrees: number, dayOfYear: number): number {
  const latitude = (latitudeDegrees * Math.PI) / 180;
  const yearAngle = (2 * Math.PI * dayOfYear) / 365;
  const inverseSunDistance = 1 + 0.033 * Math.cos(yearAngle);
  const declination = 0.409 * Math.sin(yearAngle - 1.39);
  // Clamped for polar day and night, when the sun does not set or rise.
  const sunsetAngle = Math.acos(
    Math.max(-1, Math.min(1, -Math.tan(latitude) * Math.tan(declination))),
  );
  const exposure =
    sunsetAngle * Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.sin(sunsetAngle);
  return ((24 * 60) / Math.PI) * SOLAR_CONSTANT_MJ_PER_M2_MINUTE * inverseSunDistance * exposure;
}

/** Potential evapotranspiration in mm/day (Oudin et al., 2005). */
export function computeEvapotranspiration(
  meanTempC: number,
  latitudeDegrees: number,
  dayOfYear: number,
): number {
  const radiation = computeExtraterrestrialRadiation(latitudeDegrees, dayOfYear);
  return ((radiation / LATENT_HEAT_MJ_PER_KG) * Math.max(0, meanTempC + 5)) / 100;
}
