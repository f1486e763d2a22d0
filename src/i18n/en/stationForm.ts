export const stationForm = {};
