/** Each has 40 characters, the most that the forms accept. */
export const LONG_STATION_NAME = 'Upper Whitewater Gorge Cascade Station 2';
export const LONG_CREW_NAME = 'Southern Valley Electromechanical Crew 2';
export const LONG_UNIT_NAME = 'Francis turbine in the east powerhouse 1';
